- name: parsley
  spellings: [fresh parsley, flat-leaf parsley, Italian parsley]
  short: [herbs]
  aisle: Produce
  families: [parsley]
  fodmap: low
  cup: 60 g
  perishable: true

- name: cilantro
  spellings: [fresh cilantro, fresh coriander]
  short: [herbs]
  aisle: Produce
  families: [cilantro, coriander]
  fodmap: low
  cup: 40 g
  perishable: true

- name: fresh basil
  short: [basil, herbs]
  aisle: Produce
  families: [basil]
  fodmap: low
  cup: 24 g
  perishable: true

- name: Thai basil
  short: [basil, herbs]
  aisle: Produce
  families: [basil]
  fodmap: low
  cup: 24 g
  perishable: true

- name: fresh mint
  short: [mint, herbs]
  aisle: Produce
  families: [mint]
  fodmap: low
  cup: 30 g
  perishable: true

- name: fresh dill
  short: [dill, herbs]
  aisle: Produce
  families: [dill]
  fodmap: low
  cup: 40 g
  perishable: true

- name: chives
  spellings: [fresh chives]
  short: [herbs]
  aisle: Produce
  families: [chives, onion]
  fodmap: low
  cup: 48 g
  perishable: true

- name: fresh thyme
  short: [thyme, herbs]
  aisle: Produce
  families: [thyme]
  fodmap: low
  cup: 38 g
  perishable: true

- name: fresh rosemary
  short: [rosemary, herbs]
  aisle: Produce
  families: [rosemary]
  fodmap: low
  cup: 27 g
  perishable: true

- name: fresh sage
  short: [sage, sage leaves, herbs]
  aisle: Produce
  families: [sage]
  fodmap: low
  cup: 32 g
  perishable: true

- name: fresh sage leaf
  plural: fresh sage leaves
  short: [sage, sage leaves, herbs]
  aisle: Produce
  families: [sage]
  fodmap: low
  cup: 32 g
  perishable: true

- name: fresh oregano
  short: [oregano, herbs]
  aisle: Produce
  families: [oregano]
  fodmap: low
  cup: 40 g
  perishable: true

- name: fresh tarragon
  short: [tarragon, herbs]
  aisle: Produce
  families: [tarragon]
  fodmap: low
  cup: 40 g
  perishable: true

- name: makrut lime leaf
  plural: makrut lime leaves
  spellings: [lime leaf]
  aisle: Produce
  families: [citrus, lime]
  fodmap: low
  cup: 24 g
  perishable: true

- name: bay leaf
  plural: bay leaves
  spellings: [dried bay leaf]
  short: [bay]
  aisle: Spices
  fodmap: low
  cup: 29 g

- name: dried thyme
  short: [thyme, herbs]
  aisle: Spices
  families: [thyme]
  fodmap: low
  cup: 43 g

- name: dried oregano
  short: [oregano, herbs]
  aisle: Spices
  families: [oregano]
  fodmap: low
  cup: 48 g

- name: dried rosemary
  short: [rosemary, herbs]
  aisle: Spices
  families: [rosemary]
  fodmap: low
  cup: 53 g

- name: dried sage
  spellings: [rubbed sage]
  short: [sage, herbs]
  aisle: Spices
  families: [sage]
  fodmap: low
  cup: 32 g

- name: dried dill
  short: [dill, herbs]
  aisle: Spices
  families: [dill]
  fodmap: low
  cup: 50 g

- name: dried basil
  short: [basil, herbs]
  aisle: Spices
  families: [basil]
  fodmap: low
  cup: 34 g

- name: dried mint
  short: [mint, herbs]
  aisle: Spices
  families: [mint]
  fodmap: low
  cup: 26 g

- name: dried marjoram
  short: [marjoram, herbs]
  aisle: Spices
  families: [oregano]
  fodmap: low
  cup: 27 g
