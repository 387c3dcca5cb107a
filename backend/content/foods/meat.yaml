- name: whole chicken
  plural: whole chickens
  short: [chicken, bird, meat]
  aisle: Meat & Seafood
  families: [chicken]
  fodmap: low
  each: 1800 g

- name: whole chicken leg
  plural: whole chicken legs
  spellings: [chicken leg, chicken leg quarter]
  short: [chicken, leg, meat]
  aisle: Meat & Seafood
  families: [chicken]
  fodmap: low
  each: 300 g

- name: bone-in chicken thigh
  plural: bone-in chicken thighs
  short: [chicken, chicken thigh, thigh, meat]
  aisle: Meat & Seafood
  families: [chicken]
  fodmap: low
  each: 170 g

- name: boneless chicken thigh
  plural: boneless chicken thighs
  spellings: [chicken thigh, boneless skinless chicken thigh]
  short: [chicken, thigh, meat]
  aisle: Meat & Seafood
  families: [chicken]
  fodmap: low
  each: 115 g

- name: chicken breast
  plural: chicken breasts
  spellings: [boneless chicken breast, boneless skinless chicken breast]
  short: [chicken, breast, cutlet, meat]
  aisle: Meat & Seafood
  families: [chicken]
  fodmap: low
  each: 225 g

- name: chicken drumstick
  plural: chicken drumsticks
  spellings: [drumstick]
  short: [chicken, meat]
  aisle: Meat & Seafood
  families: [chicken]
  fodmap: low
  each: 115 g

- name: chicken wing
  plural: chicken wings
  short: [chicken, wing]
  aisle: Meat & Seafood
  families: [chicken]
  fodmap: low
  each: 90 g

- name: ground chicken
  short: [chicken, meat]
  aisle: Meat & Seafood
  families: [chicken]
  fodmap: low
  cup: 225 g

- name: cooked chicken
  short: [chicken, meat]
  aisle: Meat & Seafood
  families: [chicken]
  fodmap: low
  cup: 140 g
  buy: "Plain: rotisserie seasoning often holds sugar, garlic or paprika"

- name: chicken liver
  plural: chicken livers
  short: [liver]
  aisle: Meat & Seafood
  families: [chicken, organ meat]
  fodmap: low
  cup: 225 g
  each: 45 g

- name: chicken bones
  spellings: [chicken backs]
  short: [chicken, bones]
  aisle: Meat & Seafood
  families: [chicken]
  fodmap: low

- name: chicken feet
  short: [feet]
  aisle: Meat & Seafood
  families: [chicken]
  fodmap: low
  each: 35 g

- name: ground turkey
  short: [turkey, meat]
  aisle: Meat & Seafood
  families: [turkey]
  fodmap: low
  cup: 225 g

- name: roast turkey breast
  spellings: [sliced turkey, deli turkey, roast turkey, sliced roast turkey]
  short: [turkey, meat]
  aisle: Meat & Seafood
  families: [turkey]
  fodmap: low
  cup: 140 g
  each: 28 g
  buy: "Only turkey and salt: no sugar, starch or soy"

- name: duck leg
  plural: duck legs
  short: [duck, leg, meat]
  aisle: Meat & Seafood
  families: [duck]
  fodmap: low
  each: 250 g

- name: duck breast
  plural: duck breasts
  short: [duck, breast, meat]
  aisle: Meat & Seafood
  families: [duck]
  fodmap: low
  each: 225 g

- name: ground beef
  short: [beef, meat]
  aisle: Meat & Seafood
  families: [beef]
  fodmap: low
  cup: 225 g

- name: beef chuck
  spellings: [chuck roast, stewing beef]
  short: [beef, chuck, meat]
  aisle: Meat & Seafood
  families: [beef]
  fodmap: low

- name: beef shank
  short: [beef, shank, meat]
  aisle: Meat & Seafood
  families: [beef]
  fodmap: low
  each: 450 g

- name: beef short rib
  plural: beef short ribs
  spellings: [short rib]
  short: [beef, rib, meat]
  aisle: Meat & Seafood
  families: [beef]
  fodmap: low
  each: 225 g

- name: skirt steak
  short: [steak, beef, meat]
  aisle: Meat & Seafood
  families: [beef]
  fodmap: low

- name: flank steak
  short: [steak, beef, meat]
  aisle: Meat & Seafood
  families: [beef]
  fodmap: low

- name: sirloin steak
  spellings: [sirloin]
  short: [steak, beef, meat]
  aisle: Meat & Seafood
  families: [beef]
  fodmap: low

- name: beef liver
  short: [liver]
  aisle: Meat & Seafood
  families: [beef, organ meat]
  fodmap: low

- name: calf's liver
  spellings: [veal liver]
  short: [liver]
  aisle: Meat & Seafood
  families: [beef, organ meat]
  fodmap: low

- name: beef bones
  spellings: [marrow bones]
  short: [bones]
  aisle: Meat & Seafood
  families: [beef]
  fodmap: low

- name: ground pork
  short: [pork, meat]
  aisle: Meat & Seafood
  families: [pork]
  fodmap: low
  cup: 225 g

- name: pork shoulder
  spellings: [pork butt]
  short: [pork, meat]
  aisle: Meat & Seafood
  families: [pork]
  fodmap: low

- name: pork tenderloin
  short: [pork, tenderloin, meat]
  aisle: Meat & Seafood
  families: [pork]
  fodmap: low
  each: 500 g
  buy: Plain, not brined or marinated

- name: bone-in pork chop
  plural: bone-in pork chops
  spellings: [pork chop]
  short: [pork, chop, meat]
  aisle: Meat & Seafood
  families: [pork]
  fodmap: low
  each: 250 g

- name: bacon
  spellings: [thick-cut bacon]
  short: [bacon fat]
  aisle: Meat & Seafood
  families: [pork]
  fodmap: low
  cup: 150 g
  each: 28 g
  perishable: true
  buy: No sugar, honey or maple in the cure

- name: ham
  spellings: [cooked ham, sliced ham]
  aisle: Meat & Seafood
  families: [pork, ham]
  fodmap: low
  cup: 140 g
  each: 28 g
  buy: No sugar, honey, starch, onion or garlic in the cure

- name: prosciutto
  short: [ham]
  aisle: Meat & Seafood
  families: [pork, ham]
  fodmap: low
  each: 14 g
  buy: Only pork and salt

- name: pancetta
  aisle: Meat & Seafood
  families: [pork, black pepper, garlic]
  fodmap: high
  cup: 150 g
  buy: No sugar in the cure

- name: kielbasa
  spellings: [smoked sausage, smoked kielbasa]
  short: [sausage, meat]
  aisle: Meat & Seafood
  classes: [nightshade]
  families: [pork, beef, black pepper, chili, garlic, mustard, paprika]
  fodmap: high
  cup: 140 g
  buy: No sugar, corn syrup, milk powder or fillers

- name: pork rinds
  short: [rinds]
  aisle: Other
  families: [pork]
  fodmap: low
  cup: 32 g
  buy: Only pork and salt, cooked in their own fat

- name: ground lamb
  short: [lamb, meat]
  aisle: Meat & Seafood
  families: [lamb]
  fodmap: low
  cup: 225 g

- name: lamb shoulder
  spellings: [boneless lamb shoulder]
  short: [lamb, meat]
  aisle: Meat & Seafood
  families: [lamb]
  fodmap: low

- name: lamb loin chop
  plural: lamb loin chops
  spellings: [lamb chop]
  short: [lamb, chop, meat]
  aisle: Meat & Seafood
  families: [lamb]
  fodmap: low
  each: 115 g

- name: lamb rib chop
  plural: lamb rib chops
  short: [lamb, lamb chop, chop, meat]
  aisle: Meat & Seafood
  families: [lamb]
  fodmap: low
  each: 85 g
