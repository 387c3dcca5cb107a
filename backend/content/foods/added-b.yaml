- name: pork rinds
  short: [rinds]
  aisle: Other
  families: [pork]
  fodmap: low
  cup: 32 g
  buy: Only pork and salt, cooked in their own fat
