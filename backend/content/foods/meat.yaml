- name: whole chicken
  id: whole-chicken
  plural: whole chickens
  otherNames: [roasting chicken, chook]
  short: [chicken, bird, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [chicken]
  fodmap: low
  each: 1800 g

- name: whole chicken leg
  id: whole-chicken-leg
  plural: whole chicken legs
  spellings: [chicken leg, chicken leg quarter]
  otherNames: [chicken Maryland, chook]
  short: [chicken, leg, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [chicken]
  fodmap: low
  each: 300 g

- name: bone-in chicken thigh
  id: bone-in-chicken-thigh
  plural: bone-in chicken thighs
  otherNames: [chicken thigh cutlet, chook]
  short: [chicken, chicken thigh, thigh, meat]
  aisle: Meat & Seafood
  classes: none
  families: [chicken]
  fodmap: low
  each: 170 g

- name: boneless chicken thigh
  id: boneless-chicken-thigh
  plural: boneless chicken thighs
  spellings: [chicken thigh, boneless skinless chicken thigh]
  otherNames: [chicken thigh fillet, chook]
  short: [chicken, thigh, meat]
  aisle: Meat & Seafood
  classes: none
  families: [chicken]
  fodmap: low
  each: 115 g

- name: chicken breast
  id: chicken-breast
  plural: chicken breasts
  spellings: [boneless chicken breast, boneless skinless chicken breast]
  otherNames: [chicken fillet, chicken breast fillet, chook]
  short: [chicken, breast, cutlet, meat]
  aisle: Meat & Seafood
  classes: none
  families: [chicken]
  fodmap: low
  each: 225 g

- name: chicken drumstick
  id: chicken-drumstick
  plural: chicken drumsticks
  spellings: [drumstick]
  otherNames: [chicken leg, chook]
  short: [chicken, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [chicken]
  fodmap: low
  each: 115 g

- name: chicken wing
  id: chicken-wing
  plural: chicken wings
  otherNames: [chook]
  short: [chicken, wing]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [chicken]
  fodmap: low
  each: 90 g

- name: ground chicken
  id: ground-chicken
  otherNames: [mince, chicken mince, minced chicken]
  short: [chicken, meat]
  aisle: Meat & Seafood
  classes: none
  families: [chicken]
  fodmap: low
  cup: 225 g

- name: cooked chicken
  id: cooked-chicken
  otherNames: [leftover chicken, roast chicken, chook]
  short: [chicken, meat]
  aisle: Meat & Seafood
  forms: [precooked]
  classes: none
  families: [chicken]
  fodmap: low
  cup: 140 g
  buy: "Plain: rotisserie seasoning often holds sugar, garlic or paprika"
  buyVital: true

- name: chicken liver
  id: chicken-liver
  plural: chicken livers
  otherNames: [offal]
  short: [liver, meat]
  aisle: Meat & Seafood
  classes: none
  families: [chicken, organ meat]
  fodmap: low
  cup: 225 g
  each: 45 g
  caution: liver

- name: chicken bones
  id: chicken-bones
  spellings: [chicken backs]
  otherNames: [chicken carcass, chicken frames]
  short: [chicken, bones]
  aisle: Meat & Seafood
  classes: none
  families: [chicken]
  fodmap: low

- name: chicken feet
  id: chicken-feet
  short: [feet]
  aisle: Meat & Seafood
  classes: none
  families: [chicken]
  fodmap: low
  each: 35 g

- name: ground turkey
  id: ground-turkey
  otherNames: [mince, turkey mince, minced turkey]
  short: [turkey, meat]
  aisle: Meat & Seafood
  classes: none
  families: [turkey]
  fodmap: low
  cup: 225 g

- name: roast turkey breast
  id: roast-turkey-breast
  spellings: [sliced turkey, deli turkey, roast turkey, sliced roast turkey]
  otherNames: [lunch meat, cold cuts]
  short: [turkey, meat]
  aisle: Meat & Seafood
  forms: [smoked, unsmoked, precooked]
  classes: none
  families: [turkey]
  fodmap: low
  cup: 140 g
  each: 28 g
  buy: "Only turkey and salt: no sugar, starch or soy"
  buyVital: true

- name: duck leg
  id: duck-leg
  plural: duck legs
  otherNames: [duck Maryland]
  short: [duck, leg, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [duck]
  fodmap: low
  each: 250 g

- name: duck breast
  id: duck-breast
  plural: duck breasts
  short: [duck, breast, meat]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: none
  families: [duck]
  fodmap: low
  each: 225 g

- name: ground beef
  id: ground-beef
  otherNames: [mince, beef mince, minced beef, hamburger meat]
  short: [beef, meat]
  aisle: Meat & Seafood
  classes: none
  families: [beef]
  fodmap: low
  cup: 225 g

- name: beef chuck
  id: beef-chuck
  spellings: [chuck roast, stewing beef]
  otherNames: [braising steak, stewing steak, chuck steak, stew meat]
  short: [beef, chuck, meat]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: none
  families: [beef]
  fodmap: low

- name: beef shank
  id: beef-shank
  otherNames: [shin of beef, beef shin, gravy beef]
  short: [beef, shank, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [beef]
  fodmap: low
  each: 450 g

- name: beef short rib
  id: beef-short-rib
  plural: beef short ribs
  spellings: [short rib]
  otherNames: [Jacob's ladder]
  short: [beef, rib, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [beef]
  fodmap: low
  each: 225 g

- name: skirt steak
  id: skirt-steak
  otherNames: [beef skirt, beef steak]
  short: [steak, beef, meat]
  aisle: Meat & Seafood
  classes: none
  families: [beef]
  fodmap: low

- name: flank steak
  id: flank-steak
  otherNames: [bavette, beef flank, beef steak]
  short: [steak, beef, meat]
  aisle: Meat & Seafood
  classes: none
  families: [beef]
  fodmap: low

- name: sirloin steak
  id: sirloin-steak
  spellings: [sirloin]
  otherNames: [rump steak, beef steak]
  short: [steak, beef, meat]
  aisle: Meat & Seafood
  classes: none
  families: [beef]
  fodmap: low

- name: beef liver
  id: beef-liver
  otherNames: [ox liver, offal]
  short: [liver, meat]
  aisle: Meat & Seafood
  classes: none
  families: [beef, organ meat]
  fodmap: low
  caution: liver

- name: calf's liver
  id: calfs-liver
  spellings: [veal liver]
  otherNames: [calves' liver, offal]
  short: [liver, meat]
  aisle: Meat & Seafood
  classes: none
  families: [beef, organ meat]
  fodmap: low
  caution: liver

- name: beef bones
  id: beef-bones
  spellings: [marrow bones]
  otherNames: [soup bones]
  short: [bones]
  aisle: Meat & Seafood
  classes: none
  families: [beef]
  fodmap: low

- name: ground pork
  id: ground-pork
  otherNames: [mince, pork mince, minced pork]
  short: [pork, meat]
  aisle: Meat & Seafood
  classes: none
  families: [pork]
  fodmap: low
  cup: 225 g

- name: pork shoulder
  id: pork-shoulder
  spellings: [pork butt]
  otherNames: [Boston butt, pork neck]
  short: [pork, meat]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: none
  families: [pork]
  fodmap: low

- name: pork tenderloin
  id: pork-tenderloin
  otherNames: [pork fillet]
  short: [pork, tenderloin, meat]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: none
  families: [pork]
  fodmap: low
  each: 500 g
  buy: Plain, not brined or marinated
  buyVital: true

- name: bone-in pork chop
  id: bone-in-pork-chop
  plural: bone-in pork chops
  spellings: [pork chop]
  otherNames: [pork cutlet, pork loin chop]
  short: [pork, chop, meat]
  aisle: Meat & Seafood
  classes: none
  families: [pork]
  fodmap: low
  each: 250 g

- name: bacon
  id: bacon
  spellings: [thick-cut bacon]
  otherNames: [streaky bacon, rashers]
  short: [bacon fat]
  aisle: Meat & Seafood
  forms: [smoked, unsmoked, cured]
  classes: none
  families: [pork]
  fodmap: low
  cup: 150 g
  each: 28 g
  perishable: true
  buy: No sugar, honey, maple, paprika, celery or "spices" in the cure
  buyMetric: Streaky, with no sugar, honey, maple, paprika, celery or "spices" in the cure
  buyVital: true

- name: ham
  id: ham
  spellings: [cooked ham, sliced ham]
  otherNames: [leg ham, deli ham]
  aisle: Meat & Seafood
  forms: [smoked, unsmoked, cured, precooked]
  classes: none
  families: [pork, ham]
  fodmap: low
  cup: 140 g
  each: 28 g
  buy: No sugar, honey, starch, onion, garlic, celery or "spices" in the cure
  buyVital: true

- name: prosciutto
  id: prosciutto
  otherNames: [Parma ham]
  short: [ham]
  aisle: Meat & Seafood
  forms: [cured]
  classes: none
  families: [pork, ham]
  fodmap: low
  each: 14 g
  buy: Only pork and salt

- name: pancetta
  id: pancetta
  otherNames: [lardons]
  aisle: Meat & Seafood
  forms: [smoked, unsmoked, cured]
  classes: none
  families: [pork]
  hides: [black pepper, garlic]
  fodmap: high
  cup: 150 g
  buy: No sugar in the cure
  buyVital: true

- name: kielbasa
  id: kielbasa
  spellings: [smoked sausage, smoked kielbasa]
  otherNames: [sausage, Polish sausage]
  short: [sausage, meat]
  aisle: Meat & Seafood
  forms: [precooked]
  classes: [nightshade, mustard]
  families: [pork]
  hides: [beef, black pepper, chili, garlic, mustard, paprika]
  fodmap: high
  cup: 140 g
  buy: No sugar, corn syrup, milk powder or fillers
  buyVital: true

- name: pork rinds
  id: pork-rinds
  otherNames: [pork scratchings, pork crackling, chicharrones]
  short: [rinds]
  aisle: Other
  classes: none
  families: [pork]
  fodmap: low
  cup: 32 g
  buy: Only pork and salt, cooked in their own fat
  buyVital: true

- name: ground lamb
  id: ground-lamb
  otherNames: [mince, lamb mince, minced lamb]
  short: [lamb, meat]
  aisle: Meat & Seafood
  classes: none
  families: [lamb]
  fodmap: low
  cup: 225 g

- name: lamb shoulder
  id: lamb-shoulder
  spellings: [boneless lamb shoulder]
  otherNames: [stewing lamb, shoulder of lamb]
  short: [lamb, meat]
  aisle: Meat & Seafood
  classes: none
  families: [lamb]
  fodmap: low

- name: lamb loin chop
  id: lamb-loin-chop
  plural: lamb loin chops
  spellings: [lamb chop]
  short: [lamb, chop, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [lamb]
  fodmap: low
  each: 115 g

- name: lamb rib chop
  id: lamb-rib-chop
  plural: lamb rib chops
  otherNames: [lamb cutlet]
  short: [lamb, lamb chop, chop, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [lamb]
  fodmap: low
  each: 85 g
