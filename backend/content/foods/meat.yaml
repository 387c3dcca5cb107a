- name: whole chicken
  id: whole-chicken
  plural: whole chickens
  spellings: [roasting chicken, frying chicken, fryer chicken, broiling chicken, broiler-fryer chicken]
  sorts: [spring chicken, stewing chicken]
  otherNames: [chook]
  short: [chicken, bird, meat]
  aisle: Meat & Seafood
  forms: [bone-in, kosher]
  classes: none
  families: [chicken]
  fodmap: low
  each: 1800 g
  otherSizes: [spring]
  edible: 68%
  sold: weight

- name: capon
  id: capon
  plural: capons
  short: [chicken, bird, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [chicken]
  fodmap: low
  each: 3600 g
  edible: 68%
  sold: weight

- name: whole chicken leg
  id: whole-chicken-leg
  plural: whole chicken legs
  spellings: [chicken leg, chicken leg quarter, chicken Maryland]
  otherNames: [chook]
  short: [chicken, leg, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [chicken]
  fodmap: low
  each: 300 g
  edible: 73%
  sold: weight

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
  edible: 80%
  sold: weight

- name: boneless chicken thigh
  id: boneless-chicken-thigh
  plural: boneless chicken thighs
  spellings: [chicken thigh, boneless skinless chicken thigh, chicken thigh fillet]
  otherNames: [chook]
  short: [chicken, thigh, meat]
  aisle: Meat & Seafood
  classes: none
  families: [chicken]
  fodmap: low
  cup: 225 g
  each: 115 g
  sold: weight

- name: chicken breast
  id: chicken-breast
  plural: chicken breasts
  spellings: [boneless chicken breast, boneless skinless chicken breast, chicken breast fillet, chicken breast half]
  sorts: [chicken supremes]
  otherNames: [chicken fillet, chook]
  short: [chicken, breast, cutlet, meat]
  aisle: Meat & Seafood
  classes: none
  families: [chicken]
  fodmap: low
  cup: 225 g
  each: 225 g
  sold: weight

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
  edible: 67%
  sold: weight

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
  edible: 62%
  sold: weight

- name: chicken drumette
  id: chicken-drumette
  plural: chicken drumettes
  short: [chicken, drumette, wing]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [chicken]
  fodmap: low
  each: 45 g
  edible: 62%
  sold: weight

- name: ground chicken
  id: ground-chicken
  spellings: [chicken mince, minced chicken]
  otherNames: [mince]
  short: [chicken, meat]
  aisle: Meat & Seafood
  classes: none
  families: [chicken]
  fodmap: low
  cup: 225 g
  sold: weight

- name: cooked chicken
  id: cooked-chicken
  spellings: [shredded chicken, leftover chicken, rotisserie chicken, roast chicken]
  sorts: [cooked chicken breast, roasted chicken breast, grilled chicken breast, shredded chicken breast]
  otherNames: [chook]
  short: [chicken, meat]
  aisle: Meat & Seafood
  forms: [precooked]
  classes: none
  families: [chicken]
  fodmap: low
  cup: 140 g
  sold: weight
  buy: "Plain: rotisserie seasoning often holds sugar, garlic or paprika"
  buyVital: true

- name: chicken liver
  id: chicken-liver
  plural: chicken livers
  otherNames: [offal]
  short: [liver, meat]
  aisle: Meat & Seafood
  classes: none
  families: [chicken, liver, organ meat]
  fodmap: low
  cup: 225 g
  each: 45 g
  sold: weight
  caution: liver

- name: chicken bones
  id: chicken-bones
  sorts: [chicken backs]
  otherNames: [chicken frames]
  short: [chicken, bones]
  aisle: Meat & Seafood
  classes: none
  families: [chicken]
  fodmap: low
  sold: weight

- name: chicken feet
  id: chicken-feet
  short: [feet]
  aisle: Meat & Seafood
  classes: none
  families: [chicken]
  fodmap: low
  each: 35 g
  sold: weight

- name: ground turkey
  id: ground-turkey
  spellings: [turkey mince, minced turkey]
  sorts: [ground turkey breast]
  otherNames: [mince]
  short: [turkey, meat]
  aisle: Meat & Seafood
  classes: none
  families: [turkey]
  fodmap: low
  cup: 225 g
  sold: weight

- name: roast turkey breast
  id: roast-turkey-breast
  spellings: [sliced turkey, deli turkey, roast turkey, sliced roast turkey, roasted turkey breast, cooked turkey breast]
  otherNames: [lunch meat, cold cuts]
  short: [turkey, meat]
  aisle: Meat & Seafood
  forms: [smoked, unsmoked, precooked]
  classes: none
  families: [turkey]
  fodmap: low
  cup: 140 g
  each: 28 g
  sold: weight
  buy: "Only turkey and salt: no sugar, starch or soy"
  buyVital: true

- name: smoked turkey
  id: smoked-turkey
  spellings: [smoked turkey breast, smoked deli turkey, sliced smoked turkey]
  short: [turkey, meat]
  aisle: Meat & Seafood
  forms: [smoked, unsmoked, precooked]
  classes: none
  families: [turkey]
  fodmap: low
  cup: 140 g
  each: 28 g
  sold: weight
  buy: "Only turkey and salt: no sugar, starch or soy"
  buyVital: true

- name: duck leg
  id: duck-leg
  plural: duck legs
  spellings: [duck Maryland]
  short: [duck, leg, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [duck]
  fodmap: low
  each: 250 g
  edible: 72%
  sold: weight

- name: duck breast
  id: duck-breast
  plural: duck breasts
  sorts: [Moulard duck breasts]
  short: [duck, breast, meat]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: none
  families: [duck]
  fodmap: low
  each: 225 g
  otherSizes: [Moulard, magret]
  sold: weight

- name: ground beef
  id: ground-beef
  spellings: [beef mince, minced beef]
  sorts: [ground chuck, steak mince, ground sirloin, ground beef sirloin, ground beef chuck, ground round]
  otherNames: [mince, hamburger meat]
  short: [beef, meat]
  aisle: Meat & Seafood
  classes: none
  families: [beef]
  fodmap: low
  cup: 225 g
  sold: weight

- name: beef chuck
  id: beef-chuck
  spellings: [chuck roast, stewing beef, beef chuck roast, braising beef]
  sorts: [chuck steak, beef stew meat, braising steak, stewing steak, beef chuck steak, beef stewing steak, beef stewing meat, stew beef, blade of beef, beef blade, blade roast]
  otherNames: [stew meat]
  short: [beef, chuck, meat]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: none
  families: [beef]
  fodmap: low
  sold: weight

- name: beef shank
  id: beef-shank
  spellings: [shin beef, shin of beef]
  otherNames: [beef shin, gravy beef]
  short: [beef, shank, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [beef]
  fodmap: low
  each: 450 g
  edible: 60%
  sold: weight

- name: beef short rib
  id: beef-short-rib
  plural: beef short ribs
  spellings: [short rib, beef chuck short rib, Jacob's ladder]
  sorts: [flanken]
  short: [beef, rib, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [beef]
  fodmap: low
  each: 225 g
  edible: 73%
  sold: weight

- name: boneless beef short rib
  id: boneless-beef-short-rib
  plural: boneless beef short ribs
  spellings: [boneless short rib]
  short: [beef, short rib, rib, meat]
  aisle: Meat & Seafood
  classes: none
  families: [beef]
  fodmap: low
  each: 170 g
  sold: weight

- name: skirt steak
  id: skirt-steak
  spellings: [beef skirt steak, beef skirt]
  otherNames: [beef steak]
  short: [steak, beef, meat]
  aisle: Meat & Seafood
  classes: none
  families: [beef]
  fodmap: low
  sold: weight

- name: flank steak
  id: flank-steak
  spellings: [beef flank steak]
  sorts: [bavette, bavette steak]
  otherNames: [beef flank, beef steak]
  short: [steak, beef, meat]
  aisle: Meat & Seafood
  classes: none
  families: [beef]
  fodmap: low
  sold: weight

- name: sirloin steak
  id: sirloin-steak
  plural: sirloin steaks
  spellings: [sirloin, beef sirloin, beef sirloin steak]
  sorts: [top sirloin steak, top sirloin]
  otherNames: [rump steak, beef steak]
  short: [steak, beef, meat]
  aisle: Meat & Seafood
  classes: none
  families: [beef]
  fodmap: low
  each: 340 g
  otherSizes: [small]
  sold: weight

- name: beef liver
  id: beef-liver
  otherNames: [ox liver, offal]
  short: [liver, meat]
  aisle: Meat & Seafood
  classes: none
  families: [beef, liver, organ meat]
  fodmap: low
  sold: weight
  caution: liver

- name: calf's liver
  id: calfs-liver
  spellings: [veal liver]
  otherNames: [calves' liver, offal]
  short: [liver, meat]
  aisle: Meat & Seafood
  classes: none
  families: [beef, liver, organ meat]
  fodmap: low
  each: 110 g
  sold: weight
  caution: liver

- name: beef bones
  id: beef-bones
  sorts: [marrow bones, beef marrow bones, beef neck bones]
  otherNames: [soup bones]
  short: [bones]
  aisle: Meat & Seafood
  classes: none
  families: [beef]
  fodmap: low
  sold: weight

- name: ground pork
  id: ground-pork
  spellings: [pork mince, minced pork]
  sorts: [ground pork shoulder, ground pork butt, minced pork belly, minced pork shoulder]
  otherNames: [mince]
  short: [pork, meat]
  aisle: Meat & Seafood
  classes: none
  families: [pork]
  fodmap: low
  cup: 225 g
  sold: weight

- name: pork shoulder
  id: pork-shoulder
  plural: pork shoulder
  spellings: [pork butt, Boston butt, pork shoulder roast, shoulder of pork, Boston pork butt]
  otherNames: [pork neck]
  short: [pork, meat]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: none
  families: [pork]
  fodmap: low
  each: 2300 g
  sold: weight

- name: bone-in pork shoulder
  id: bone-in-pork-shoulder
  plural: bone-in pork shoulders
  spellings: [bone-in pork butt, bone-in Boston butt]
  short: [pork, meat]
  aisle: Meat & Seafood
  classes: none
  families: [pork]
  fodmap: low
  each: 3200 g
  edible: 76%
  sold: weight

- name: pork tenderloin
  id: pork-tenderloin
  plural: pork tenderloin
  spellings: [pork fillet]
  short: [pork, tenderloin, meat]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: none
  families: [pork]
  fodmap: low
  each: 500 g
  sold: weight
  buy: Plain, not brined or marinated
  buyVital: true

- name: bone-in pork chop
  id: bone-in-pork-chop
  plural: bone-in pork chops
  spellings: [pork chop]
  sorts: [pork rib chops, loin pork chops, rib pork chops, bone-in pork loin chops]
  otherNames: [pork cutlet, pork loin chop]
  short: [pork, chop, meat]
  aisle: Meat & Seafood
  classes: none
  families: [pork]
  fodmap: low
  each: 250 g
  edible: 75%
  sold: weight

- name: bacon
  id: bacon
  spellings: [streaky bacon, streaky smoked bacon, smoky bacon]
  sorts: [thick-cut bacon]
  otherNames: [rashers]
  short: [bacon fat]
  aisle: Meat & Seafood
  forms: [smoked, unsmoked, cured]
  classes: none
  families: [pork]
  fodmap: low
  cup: 150 g
  each: 28 g
  sold: pack of 8 oz
  soldMetric: pack of 240 g
  perishable: true
  buy: No sugar, honey, maple, paprika, celery or "spices" in the cure
  buyMetric: Streaky, with no sugar, honey, maple, paprika, celery or "spices" in the cure
  buyVital: true

- name: ham
  id: ham
  spellings: [cooked ham, sliced ham, baked ham, deli ham]
  sorts: [ham steak, prosciutto cotto]
  otherNames: [leg ham]
  aisle: Meat & Seafood
  forms: [smoked, unsmoked, cured, precooked]
  classes: none
  families: [pork, ham]
  fodmap: low
  cup: 140 g
  each: 28 g
  otherSizes: [steak]
  sold: weight
  buy: No sugar, honey, starch, onion, garlic, celery or "spices" in the cure
  buyVital: true

- name: bone-in ham
  id: bone-in-ham
  spellings: [whole ham, ham on the bone]
  sorts: [spiral ham, spiral-cut ham]
  aisle: Meat & Seafood
  forms: [smoked, unsmoked, cured, precooked]
  classes: none
  families: [pork, ham]
  fodmap: low
  cup: 140 g
  edible: 75%
  sold: weight
  buy: No sugar, honey, starch, onion, garlic, celery or "spices" in the cure
  buyVital: true

- name: prosciutto
  id: prosciutto
  spellings: [Parma ham, prosciutto di Parma, prosciutto crudo, dry-cured ham, air-dried ham]
  short: [ham]
  aisle: Meat & Seafood
  forms: [cured]
  classes: none
  families: [pork, ham]
  fodmap: low
  cup: 120 g
  each: 14 g
  sold: pack of 3 oz
  soldMetric: pack of 80 g
  buy: Only pork and salt

- name: country ham
  id: country-ham
  spellings: [Smithfield ham]
  short: [ham]
  aisle: Meat & Seafood
  forms: [cured]
  classes: none
  families: [pork, ham]
  fodmap: low
  cup: 120 g
  each: 40 g
  sold: weight
  buy: No sugar, honey, starch, onion, garlic, celery or "spices" in the cure
  buyVital: true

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
  each: 17 g
  sold: weight
  buy: No sugar in the cure
  buyVital: true

- name: kielbasa
  id: kielbasa
  spellings: [smoked sausage, smoked kielbasa, kielbasa sausage, Polish sausage]
  otherNames: [sausage]
  short: [sausage, meat]
  aisle: Meat & Seafood
  forms: [precooked]
  classes: [nightshade, mustard]
  families: [pork]
  hides: [beef, black pepper, chili, garlic, mustard, paprika]
  fodmap: high
  cup: 140 g
  sold: weight
  buy: No sugar, corn syrup, milk powder or fillers
  buyVital: true

- name: pork rinds
  id: pork-rinds
  spellings: [pork scratchings, chicharrones, fried pork rinds, chicharrón]
  otherNames: [pork crackling]
  short: [rinds]
  aisle: Other
  classes: none
  families: [pork]
  fodmap: low
  cup: 32 g
  sold: bag of 3 oz
  soldMetric: bag of 70 g
  buy: Only pork and salt, cooked in their own fat
  buyVital: true

- name: ground lamb
  id: ground-lamb
  spellings: [lamb mince, minced lamb]
  otherNames: [mince]
  short: [lamb, meat]
  aisle: Meat & Seafood
  classes: none
  families: [lamb]
  fodmap: low
  cup: 225 g
  sold: weight

- name: lamb shoulder
  id: lamb-shoulder
  plural: lamb shoulder
  spellings: [boneless lamb shoulder, shoulder of lamb]
  sorts: [lamb stew meat]
  otherNames: [stewing lamb]
  short: [lamb, meat]
  aisle: Meat & Seafood
  classes: none
  families: [lamb]
  fodmap: low
  each: 2000 g
  otherSizes: [stew]
  sold: weight

- name: bone-in lamb shoulder
  id: bone-in-lamb-shoulder
  plural: bone-in lamb shoulders
  short: [lamb, meat]
  aisle: Meat & Seafood
  classes: none
  families: [lamb]
  fodmap: low
  each: 2200 g
  edible: 78%
  sold: weight

- name: lamb loin chop
  id: lamb-loin-chop
  plural: lamb loin chops
  spellings: [lamb chop, loin lamb chop]
  short: [lamb, chop, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [lamb]
  fodmap: low
  each: 115 g
  edible: 78%
  sold: weight

- name: lamb rib chop
  id: lamb-rib-chop
  plural: lamb rib chops
  spellings: [lamb cutlet, rib lamb chop]
  short: [lamb, lamb chop, chop, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [lamb]
  fodmap: low
  each: 85 g
  edible: 71%
  sold: weight

- name: bone-in chicken breast
  id: bone-in-chicken-breast
  plural: bone-in chicken breasts
  spellings: [split chicken breast, bone-in chicken breast half]
  otherNames: [chook]
  short: [chicken, chicken breast, breast, meat]
  aisle: Meat & Seafood
  classes: none
  families: [chicken]
  fodmap: low
  each: 340 g
  edible: 80%
  sold: weight

- name: chicken tender
  id: chicken-tender
  plural: chicken tenders
  spellings: [chicken tenderloin, chicken breast tender, chicken mini fillet, mini chicken fillet]
  otherNames: [chook]
  short: [chicken, meat]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: none
  families: [chicken]
  fodmap: low
  each: 55 g
  sold: weight
  buy: Raw and plain, not breaded
  buyVital: true

- name: bone-in chicken pieces
  id: bone-in-chicken-pieces
  spellings: [chicken pieces, chicken parts, chicken joints]
  otherNames: [chook]
  short: [chicken, meat]
  aisle: Meat & Seafood
  classes: none
  families: [chicken]
  fodmap: low
  edible: 72%
  sold: weight

- name: whole turkey
  id: whole-turkey
  plural: whole turkeys
  short: [turkey, bird, breast, thigh, drumstick, meat]
  aisle: Meat & Seafood
  forms: [bone-in, kosher]
  classes: none
  families: [turkey]
  fodmap: low
  each: 5500 g
  edible: 71%
  sold: weight
  buy: Not basted or brined
  buyVital: true

- name: turkey breast
  id: turkey-breast
  plural: turkey breasts
  short: [turkey, breast, meat]
  aisle: Meat & Seafood
  classes: none
  families: [turkey]
  fodmap: low
  each: 1400 g
  sold: weight
  buy: Not basted or brined
  buyVital: true

- name: whole duck
  id: whole-duck
  plural: whole ducks
  spellings: [duckling]
  short: [duck, bird, duck fat, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [duck]
  fodmap: low
  each: 2300 g
  edible: 72%
  sold: weight
  buy: Plain, with no marinade or brine

- name: wild duck
  id: wild-duck
  plural: wild ducks
  spellings: [mallard]
  short: [duck, bird, duck fat, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [duck]
  fodmap: low
  each: 800 g
  edible: 72%
  sold: weight

- name: beef brisket
  id: beef-brisket
  plural: beef briskets
  spellings: [brisket, brisket of beef]
  short: [beef, meat]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: none
  families: [beef]
  fodmap: low
  each: 1800 g
  sold: weight
  buy: Fresh, not corned

- name: rib-eye steak
  id: rib-eye-steak
  plural: rib-eye steaks
  spellings: [ribeye steak, ribeye, rib-eye]
  otherNames: [Scotch fillet, beef steak]
  short: [steak, beef, meat]
  aisle: Meat & Seafood
  classes: none
  families: [beef]
  fodmap: low
  each: 340 g
  sold: weight

- name: strip steak
  id: strip-steak
  plural: strip steaks
  spellings: [New York strip steak, New York steak, shell steak, top loin steak, sirloin strip steak, strip sirloin steak]
  otherNames: [porterhouse, beef steak]
  short: [steak, beef, meat]
  aisle: Meat & Seafood
  classes: none
  families: [beef]
  fodmap: low
  each: 280 g
  sold: weight

- name: hanger steak
  id: hanger-steak
  spellings: [onglet steak, onglet]
  otherNames: [beef steak]
  short: [steak, beef, meat]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: none
  families: [beef]
  fodmap: low
  sold: weight

- name: beef tenderloin
  id: beef-tenderloin
  spellings: [beef fillet, fillet of beef]
  sorts: [beef tenderloin steak, beef tenderloin roast, fillet steak, chateaubriand, filet mignon]
  otherNames: [eye fillet]
  short: [beef, tenderloin, fillet, meat]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: none
  families: [beef]
  fodmap: low
  sold: weight

- name: beef round roast
  id: beef-round-roast
  sorts: [top round roast, eye of round, rump roast, beef eye of round, beef topside, topside, silverside, top round, bottom round roast]
  short: [beef, meat]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: none
  families: [beef]
  fodmap: low
  sold: weight

- name: oxtail
  id: oxtail
  spellings: [beef oxtail]
  short: [beef, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [beef]
  fodmap: low
  edible: 50%
  sold: weight

- name: ground veal
  id: ground-veal
  spellings: [veal mince, minced veal]
  otherNames: [mince]
  short: [veal, meat]
  aisle: Meat & Seafood
  classes: none
  families: [veal, beef]
  fodmap: low
  cup: 225 g
  sold: weight

- name: ground bison
  id: ground-bison
  spellings: [ground buffalo]
  otherNames: [mince]
  short: [bison, meat]
  aisle: Meat & Seafood
  classes: none
  families: [bison]
  fodmap: low
  cup: 225 g
  sold: weight

- name: venison
  id: venison
  sorts: [venison loin, venison shoulder, venison tenderloin, venison fillet]
  short: [meat]
  aisle: Meat & Seafood
  classes: none
  families: [venison]
  fodmap: low
  sold: weight

- name: baby back ribs
  id: baby-back-ribs
  spellings: [pork back ribs, pork baby back ribs, baby back pork ribs]
  otherNames: [pork ribs, loin ribs]
  short: [ribs, pork, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [pork]
  fodmap: low
  edible: 65%
  sold: weight
  buy: Plain, not marinated
  buyVital: true

- name: pork spareribs
  id: pork-spareribs
  spellings: [spareribs, spare ribs, pork spare ribs]
  sorts: [St. Louis ribs]
  otherNames: [pork ribs]
  short: [ribs, pork, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [pork]
  fodmap: low
  edible: 65%
  sold: weight
  buy: Plain, not marinated
  buyVital: true

- name: pork loin
  id: pork-loin
  spellings: [pork loin roast, loin of pork]
  short: [pork, loin, meat]
  aisle: Meat & Seafood
  classes: none
  families: [pork]
  fodmap: low
  sold: weight
  buy: Plain, with no marinade or brine

- name: boneless pork chop
  id: boneless-pork-chop
  plural: boneless pork chops
  spellings: [boneless pork loin chop, pork loin steak]
  short: [pork chop, chop, pork, meat]
  aisle: Meat & Seafood
  classes: none
  families: [pork]
  fodmap: low
  each: 170 g
  sold: weight

- name: pork belly
  id: pork-belly
  spellings: [belly pork, belly of pork]
  short: [pork, belly, meat]
  aisle: Meat & Seafood
  classes: none
  families: [pork]
  fodmap: low
  each: 120 g
  sold: weight

- name: Italian sausage
  id: italian-sausage
  plural: Italian sausages
  spellings: [Italian pork sausage, Italian-style sausage]
  sorts: [sweet Italian sausage, hot Italian sausage, spicy Italian sausage, sweet Italian pork sausage, bulk Italian sausage, Italian sausage meat]
  otherNames: [sausage, ground sausage]
  short: [sausage, meat]
  aisle: Meat & Seafood
  forms: [ground, cut]
  classes: [nightshade, mustard, celery]
  families: [pork]
  hides: [black pepper, celery, chili, fennel, garlic, mustard, onion, paprika]
  fodmap: high
  cup: 225 g
  each: 100 g
  sold: weight
  buy: No sugar, corn syrup, rusk, cheese or milk powder
  buyVital: true

- name: pork sausage
  id: pork-sausage
  plural: pork sausages
  sorts: [pork breakfast sausage, pork sausage meat, sausage meat, sausagemeat, bulk pork sausage, breakfast sausage, breakfast pork sausage]
  otherNames: [sausage, banger, snag, ground sausage]
  short: [sausage, meat]
  aisle: Meat & Seafood
  forms: [ground, cut]
  classes: [nightshade, mustard, celery]
  families: [pork]
  hides: [black pepper, celery, chili, garlic, mustard, onion, sage]
  fodmap: high
  cup: 225 g
  each: 65 g
  otherSizes: [breakfast, meat]
  sold: weight
  buy: No sugar, maple, corn syrup, rusk, egg or milk powder
  buyVital: true

- name: chipolata
  id: chipolata
  plural: chipolatas
  spellings: [chipolata sausage]
  short: [sausage, meat]
  aisle: Meat & Seafood
  forms: [ground, cut]
  classes: [nightshade, mustard, celery]
  families: [pork]
  hides: [black pepper, celery, chili, garlic, mustard, onion, sage]
  fodmap: high
  cup: 225 g
  each: 30 g
  sold: weight
  buy: No sugar, maple, corn syrup, rusk, egg or milk powder
  buyVital: true

- name: cured chorizo
  id: cured-chorizo
  spellings: [Spanish chorizo, smoked chorizo, dried chorizo, Spanish-style chorizo]
  otherNames: [chorizo, sausage, chouriço]
  short: [chorizo, sausage]
  aisle: Meat & Seafood
  forms: [smoked, dried]
  classes: [nightshade]
  families: [pork]
  hides: [chili, garlic, oregano, paprika]
  fodmap: high
  cup: 140 g
  each: 6 g
  sold: weight
  buy: No sugar, dextrose, soy or milk powder
  buyVital: true

- name: fresh chorizo
  id: fresh-chorizo
  plural: fresh chorizo
  spellings: [Mexican chorizo, cooking chorizo]
  otherNames: [chorizo, sausage]
  short: [chorizo, sausage]
  aisle: Meat & Seafood
  classes: [nightshade]
  families: [pork]
  hides: [chili, cumin, garlic, oregano, paprika, vinegar]
  fodmap: high
  cup: 225 g
  each: 80 g
  sold: weight
  buy: No sugar, soy, white vinegar or milk powder
  buyVital: true

- name: pepperoni
  id: pepperoni
  otherNames: [sausage]
  aisle: Meat & Seafood
  forms: [cured, smoked]
  classes: [nightshade, mustard, celery]
  families: [pork]
  hides: [beef, celery, chili, fennel, garlic, mustard, paprika]
  fodmap: high
  cup: 140 g
  each: 2 g
  sold: weight
  perishable: true
  buy: No sugar, dextrose or milk powder
  buyVital: true

- name: leg of lamb
  id: leg-of-lamb
  plural: legs of lamb
  spellings: [lamb leg, bone-in leg of lamb]
  short: [lamb, leg, meat]
  aisle: Meat & Seafood
  classes: none
  families: [lamb]
  fodmap: low
  each: 2500 g
  edible: 78%
  sold: weight
  buy: Plain, with no marinade or brine

- name: boneless leg of lamb
  id: boneless-leg-of-lamb
  plural: boneless legs of lamb
  spellings: [boneless lamb leg, boned leg of lamb]
  sorts: [butterflied leg of lamb]
  short: [lamb, leg, meat]
  aisle: Meat & Seafood
  classes: none
  families: [lamb]
  fodmap: low
  each: 1800 g
  sold: weight
  buy: Plain, with no marinade or brine

- name: lamb shank
  id: lamb-shank
  plural: lamb shanks
  short: [lamb, shank, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [lamb]
  fodmap: low
  each: 400 g
  edible: 65%
  sold: weight

- name: rack of lamb
  id: rack-of-lamb
  plural: racks of lamb
  spellings: [lamb rack, rack lamb]
  short: [lamb, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [lamb]
  fodmap: low
  each: 680 g
  otherSizes: [3 ribs, 4 ribs]
  edible: 71%
  sold: weight
  buy: Plain, with no marinade or brine

- name: slab bacon
  id: slab-bacon
  sorts: [bacon lardons, streaky bacon lardons, bacon cubes]
  short: [bacon, lardons, bacon fat]
  aisle: Meat & Seafood
  forms: [smoked, unsmoked, cured]
  classes: none
  families: [pork]
  fodmap: low
  cup: 150 g
  sold: weight
  buy: No sugar, honey, maple, paprika, celery or "spices" in the cure
  buyVital: true

- name: ham hock
  id: ham-hock
  plural: ham hocks
  short: [ham, meat]
  aisle: Meat & Seafood
  forms: [smoked, unsmoked, cured, bone-in]
  classes: none
  families: [pork, ham]
  fodmap: low
  each: 500 g
  edible: 60%
  sold: weight
  buy: No sugar, honey, maple, paprika, celery or "spices" in the cure
  buyVital: true

- name: salami
  id: salami
  sorts: [Genoa salami, hard salami, soppressata, sopressata]
  otherNames: [sausage]
  aisle: Meat & Seafood
  forms: [cured, dried]
  classes: [nightshade, mustard, celery]
  families: [pork]
  hides: [beef, black pepper, celery, chili, garlic, mustard, wine]
  fodmap: high
  cup: 140 g
  each: 10 g
  sold: weight
  buy: No sugar, dextrose, nuts or milk powder
  buyVital: true

- name: turkey leg
  id: turkey-leg
  plural: turkey legs
  sorts: [turkey drumsticks]
  short: [turkey, leg, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [turkey]
  fodmap: low
  each: 700 g
  sold: weight
  buy: Plain, with no marinade or brine

- name: Cornish hen
  id: cornish-hen
  plural: Cornish hens
  spellings: [Cornish game hen, poussin, Rock Cornish game hen, baby chicken, Rock Cornish hen]
  short: [bird, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [chicken]
  fodmap: low
  each: 600 g
  sold: piece

- name: quail
  id: quail
  plural: quail
  short: [bird, meat]
  aisle: Meat & Seafood
  classes: none
  families: [quail]
  fodmap: low
  each: 150 g
  sold: piece

- name: rabbit
  id: rabbit
  plural: rabbits
  short: [meat]
  aisle: Meat & Seafood
  classes: none
  families: [rabbit]
  fodmap: low
  each: 1300 g
  sold: weight

- name: veal cutlet
  id: veal-cutlet
  plural: veal cutlets
  spellings: [veal escalope, veal scaloppine, veal scaloppini, veal scallopini]
  short: [veal, cutlet, meat]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: none
  families: [veal, beef]
  fodmap: low
  each: 110 g
  sold: weight

- name: lamb neck
  id: lamb-neck
  spellings: [neck of lamb]
  sorts: [neck fillet of lamb]
  short: [lamb, meat]
  aisle: Meat & Seafood
  classes: none
  families: [lamb]
  fodmap: low
  sold: weight

- name: lamb loin
  id: lamb-loin
  spellings: [loin of lamb]
  short: [lamb, loin, meat]
  aisle: Meat & Seafood
  classes: none
  families: [lamb]
  fodmap: low
  sold: weight

- name: salt pork
  id: salt-pork
  short: [pork]
  aisle: Meat & Seafood
  forms: [cured]
  classes: none
  families: [pork]
  fodmap: low
  cup: 150 g
  each: 25 g
  sold: weight
  buy: No sugar or dextrose in the cure
  buyVital: true

- name: T-bone steak
  id: t-bone-steak
  plural: T-bone steaks
  spellings: [beef T-bone steak]
  sorts: [porterhouse steak, beef porterhouse steak]
  short: [steak, beef, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [beef]
  fodmap: low
  each: 550 g
  edible: 80%
  sold: weight

- name: beef cheek
  id: beef-cheek
  plural: beef cheeks
  spellings: [ox cheek]
  short: [beef, meat]
  aisle: Meat & Seafood
  classes: none
  families: [beef]
  fodmap: low
  each: 350 g
  sold: weight

- name: beef tongue
  id: beef-tongue
  plural: beef tongues
  spellings: [ox tongue]
  short: [beef, meat]
  aisle: Meat & Seafood
  classes: none
  families: [beef, organ meat]
  fodmap: low
  each: 1300 g
  sold: weight

- name: beef heart
  id: beef-heart
  spellings: [ox heart]
  short: [beef, meat]
  aisle: Meat & Seafood
  classes: none
  families: [beef, organ meat]
  fodmap: low
  sold: weight

- name: beef tripe
  id: beef-tripe
  spellings: [tripe, ox tripe]
  aisle: Meat & Seafood
  classes: none
  families: [beef, organ meat]
  fodmap: low
  sold: weight

- name: beef suet
  id: beef-suet
  spellings: [suet]
  aisle: Meat & Seafood
  classes: none
  families: [beef]
  fodmap: low
  cup: 120 g
  sold: weight
  buy: From the butcher, as packet suet is coated in flour
  buyVital: true

- name: bone marrow
  id: bone-marrow
  spellings: [beef marrow]
  aisle: Meat & Seafood
  classes: none
  families: [beef]
  fodmap: low
  sold: weight

- name: veal chop
  id: veal-chop
  plural: veal chops
  sorts: [veal loin chops, veal rib chops, loin veal chops, rib veal chops]
  short: [veal, chop, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [veal, beef]
  fodmap: low
  each: 250 g
  edible: 75%
  sold: weight

- name: veal shank
  id: veal-shank
  plural: veal shanks
  spellings: [veal shin]
  sorts: [veal knuckle]
  short: [veal, shank, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [veal, beef]
  fodmap: low
  each: 340 g
  otherSizes: [knuckle]
  edible: 65%
  sold: weight

- name: veal shoulder
  id: veal-shoulder
  sorts: [veal stew meat, stewing veal]
  short: [veal, meat]
  aisle: Meat & Seafood
  classes: none
  families: [veal, beef]
  fodmap: low
  sold: weight

- name: veal bones
  id: veal-bones
  sorts: [veal marrow bones, veal knuckle bones, veal shin bones]
  short: [bones]
  aisle: Meat & Seafood
  classes: none
  families: [veal, beef]
  fodmap: low
  sold: weight

- name: veal kidney
  id: veal-kidney
  plural: veal kidneys
  spellings: [calf's kidney, calves' kidney]
  short: [kidney]
  aisle: Meat & Seafood
  classes: none
  families: [veal, beef, organ meat]
  fodmap: low
  each: 300 g
  sold: weight

- name: sweetbreads
  id: sweetbreads
  spellings: [veal sweetbreads]
  aisle: Meat & Seafood
  classes: none
  families: [veal, beef, organ meat]
  fodmap: low
  sold: weight

- name: lamb kidney
  id: lamb-kidney
  plural: lamb kidneys
  spellings: [lamb's kidney]
  short: [kidney]
  aisle: Meat & Seafood
  classes: none
  families: [lamb, organ meat]
  fodmap: low
  each: 60 g
  sold: weight

- name: lamb liver
  id: lamb-liver
  short: [liver]
  aisle: Meat & Seafood
  classes: none
  families: [lamb, organ meat]
  fodmap: low
  sold: weight
  caution: liver

- name: lamb leg steak
  id: lamb-leg-steak
  plural: lamb leg steaks
  spellings: [lamb steak]
  short: [lamb, steak, meat]
  aisle: Meat & Seafood
  classes: none
  families: [lamb]
  fodmap: low
  each: 170 g
  sold: weight
  buy: Plain, with no marinade or brine

- name: lamb rump
  id: lamb-rump
  plural: lamb rumps
  spellings: [lamb chump, lamb rump steak, rump of lamb]
  short: [lamb, meat]
  aisle: Meat & Seafood
  classes: none
  families: [lamb]
  fodmap: low
  each: 250 g
  sold: weight

- name: lamb breast
  id: lamb-breast
  spellings: [breast of lamb, lamb belly]
  short: [lamb, meat]
  aisle: Meat & Seafood
  classes: none
  families: [lamb]
  fodmap: low
  sold: weight

- name: lamb bones
  id: lamb-bones
  sorts: [lamb neck bones]
  short: [bones]
  aisle: Meat & Seafood
  classes: none
  families: [lamb]
  fodmap: low
  sold: weight

- name: goat meat
  id: goat-meat
  sorts: [goat shoulder, goat stew meat]
  short: [goat, meat]
  aisle: Meat & Seafood
  classes: none
  families: [goat]
  fodmap: low
  sold: weight

- name: pork bones
  id: pork-bones
  sorts: [pork neck bones]
  short: [bones]
  aisle: Meat & Seafood
  classes: none
  families: [pork]
  fodmap: low
  sold: weight

- name: pork liver
  id: pork-liver
  spellings: [pig's liver]
  short: [liver]
  aisle: Meat & Seafood
  classes: none
  families: [pork, organ meat]
  fodmap: low
  sold: weight
  caution: liver

- name: pork cheek
  id: pork-cheek
  plural: pork cheeks
  spellings: [pig's cheek]
  short: [pork, meat]
  aisle: Meat & Seafood
  classes: none
  families: [pork]
  fodmap: low
  each: 100 g
  sold: weight

- name: gammon
  id: gammon
  spellings: [gammon joint]
  aisle: Meat & Seafood
  forms: [smoked, unsmoked, cured]
  classes: none
  families: [pork]
  fodmap: low
  each: 200 g
  sold: weight
  buy: No sugar or dextrose in the cure
  buyVital: true

- name: Canadian bacon
  id: canadian-bacon
  short: [bacon]
  aisle: Meat & Seafood
  forms: [smoked, cured]
  classes: none
  families: [pork]
  fodmap: low
  cup: 140 g
  each: 25 g
  sold: weight
  buy: No sugar or dextrose in the cure
  buyVital: true

- name: guanciale
  id: guanciale
  aisle: Meat & Seafood
  forms: [cured]
  classes: none
  families: [pork]
  hides: [black pepper, garlic]
  fodmap: high
  cup: 150 g
  sold: weight
  buy: No sugar or dextrose in the cure
  buyVital: true

- name: duck liver
  id: duck-liver
  plural: duck livers
  short: [liver]
  aisle: Meat & Seafood
  classes: none
  families: [duck, organ meat]
  fodmap: low
  each: 45 g
  sold: weight
  caution: liver

- name: turkey wing
  id: turkey-wing
  plural: turkey wings
  short: [turkey, wing]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [turkey]
  fodmap: low
  each: 380 g
  edible: 65%
  sold: weight
  buy: Plain, with no marinade or brine

- name: turkey bones
  id: turkey-bones
  spellings: [turkey carcass]
  short: [bones]
  aisle: Meat & Seafood
  classes: none
  families: [turkey]
  fodmap: low
  sold: weight

- name: whole goose
  id: whole-goose
  plural: whole geese
  short: [goose, bird]
  aisle: Meat & Seafood
  classes: none
  families: [goose]
  fodmap: low
  each: 5000 g
  edible: 70%
  sold: weight

- name: pheasant
  id: pheasant
  plural: pheasants
  short: [bird]
  aisle: Meat & Seafood
  classes: none
  families: [pheasant]
  fodmap: low
  each: 900 g
  edible: 75%
  sold: weight

- name: guinea fowl
  id: guinea-fowl
  plural: guinea fowl
  spellings: [guinea hen]
  short: [bird]
  aisle: Meat & Seafood
  classes: none
  families: [guinea fowl]
  fodmap: low
  each: 1200 g
  edible: 75%
  sold: weight

- name: partridge
  id: partridge
  plural: partridges
  short: [bird]
  aisle: Meat & Seafood
  classes: none
  families: [partridge, poultry]
  fodmap: low
  each: 300 g
  edible: 75%
  sold: weight

- name: grouse
  id: grouse
  plural: grouse
  short: [bird]
  aisle: Meat & Seafood
  classes: none
  families: [grouse, poultry]
  fodmap: low
  each: 350 g
  edible: 75%
  sold: weight

- name: pigeon breast
  id: pigeon-breast
  plural: pigeon breasts
  sorts: [squab breasts, wood pigeon breasts]
  short: [pigeon, breast]
  aisle: Meat & Seafood
  classes: none
  families: [pigeon, poultry]
  fodmap: low
  each: 50 g
  sold: weight

- name: rabbit leg
  id: rabbit-leg
  plural: rabbit legs
  short: [rabbit, leg]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [rabbit]
  fodmap: low
  each: 200 g
  edible: 75%
  sold: weight

- name: flat iron steak
  id: flat-iron-steak
  plural: flat iron steaks
  spellings: [feather blade steak, flatiron steak]
  short: [steak, beef, meat]
  aisle: Meat & Seafood
  classes: none
  families: [beef]
  fodmap: low
  each: 250 g
  sold: weight

- name: beef rib roast
  id: beef-rib-roast
  plural: beef rib roast
  spellings: [standing rib roast, rib of beef, beef standing rib roast, prime rib roast, fore rib of beef, standing beef rib roast, prime rib]
  sorts: [rib-eye roast, ribeye roast]
  short: [beef, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [beef]
  fodmap: low
  each: 3000 g
  otherSizes: [6 ribs, 7 ribs]
  edible: 84%
  sold: weight

- name: veal breast
  id: veal-breast
  spellings: [breast of veal]
  short: [veal, meat]
  aisle: Meat & Seafood
  classes: none
  families: [veal, beef]
  fodmap: low
  sold: weight

- name: turkey thigh
  id: turkey-thigh
  plural: turkey thighs
  short: [turkey, thigh]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [turkey]
  fodmap: low
  each: 500 g
  edible: 80%
  sold: weight
  buy: Plain, with no marinade or brine

- name: chicken gizzard
  id: chicken-gizzard
  plural: chicken gizzards
  short: [gizzard]
  aisle: Meat & Seafood
  classes: none
  families: [chicken, organ meat]
  fodmap: low
  each: 25 g
  sold: weight

- name: squab
  id: squab
  plural: squabs
  spellings: [squab pigeon]
  sorts: [wood pigeon]
  short: [pigeon, bird]
  aisle: Meat & Seafood
  classes: none
  families: [pigeon, poultry]
  fodmap: low
  each: 400 g
  edible: 75%
  sold: weight

- name: pig's foot
  id: pigs-foot
  plural: pig's feet
  spellings: [pig's trotter]
  aisle: Meat & Seafood
  classes: none
  families: [pork]
  fodmap: low
  each: 400 g
  edible: 55%
  sold: weight

- name: pork fatback
  id: pork-fatback
  spellings: [fatback, pork back fat]
  aisle: Meat & Seafood
  classes: none
  families: [pork]
  fodmap: low
  cup: 150 g
  sold: weight

- name: ham bone
  id: ham-bone
  plural: ham bones
  spellings: [hambone]
  short: [bone]
  aisle: Meat & Seafood
  forms: [smoked, cured]
  classes: none
  families: [pork]
  fodmap: low
  each: 500 g
  sold: weight
  buy: No sugar or dextrose in the cure
  buyVital: true

- name: mutton
  id: mutton
  sorts: [mutton leg, mutton shoulder]
  short: [meat]
  aisle: Meat & Seafood
  classes: none
  families: [mutton, lamb]
  fodmap: low
  sold: weight

- name: bresaola
  id: bresaola
  aisle: Meat & Seafood
  forms: [cured]
  classes: none
  families: [beef]
  hides: [black pepper, garlic]
  fodmap: high
  each: 5 g
  sold: weight
  buy: No sugar, dextrose or lactose in the cure
  buyVital: true

- name: back bacon
  id: back-bacon
  spellings: [Irish bacon, bacon medallions]
  short: [bacon]
  aisle: Meat & Seafood
  forms: [smoked, unsmoked, cured]
  classes: none
  families: [pork]
  fodmap: low
  cup: 150 g
  each: 30 g
  sold: weight
  buy: No sugar, dextrose, onion, garlic, celery or "spices" in the cure
  buyVital: true

- name: rump steak
  id: rump-steak
  plural: rump steaks
  spellings: [beef rump steak]
  short: [steak, beef, meat]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: none
  families: [beef]
  fodmap: low
  each: 225 g
  sold: weight

- name: pheasant breast
  id: pheasant-breast
  plural: pheasant breasts
  short: [pheasant, breast]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: none
  families: [pheasant]
  fodmap: low
  each: 130 g
  sold: weight

- name: partridge breast
  id: partridge-breast
  plural: partridge breasts
  short: [partridge, breast]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: none
  families: [partridge]
  fodmap: low
  each: 60 g
  sold: weight

- name: guinea fowl breast
  id: guinea-fowl-breast
  plural: guinea fowl breasts
  short: [guinea fowl, breast]
  aisle: Meat & Seafood
  classes: none
  families: [guinea fowl]
  fodmap: low
  each: 150 g
  sold: weight

- name: chicken heart
  id: chicken-heart
  plural: chicken hearts
  aisle: Meat & Seafood
  classes: none
  families: [chicken, organ meat]
  fodmap: low
  each: 6 g
  sold: weight

- name: beef kidney
  id: beef-kidney
  spellings: [ox kidney]
  short: [kidney]
  aisle: Meat & Seafood
  classes: none
  families: [beef, organ meat]
  fodmap: low
  sold: weight

- name: turkey neck
  id: turkey-neck
  plural: turkey necks
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [turkey]
  fodmap: low
  each: 250 g
  edible: 55%
  sold: weight

- name: caul fat
  id: caul-fat
  aisle: Meat & Seafood
  classes: none
  families: [pork]
  fodmap: low
  sold: weight

- name: chicken cutlet
  id: chicken-cutlet
  plural: chicken cutlets
  spellings: [chicken breast cutlet]
  short: [chicken]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: none
  families: [chicken]
  fodmap: low
  each: 115 g
  sold: weight

- name: turkey cutlet
  id: turkey-cutlet
  plural: turkey cutlets
  spellings: [turkey breast cutlet, turkey escalope, turkey breast steak, turkey steak]
  short: [turkey]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: none
  families: [turkey]
  fodmap: low
  each: 115 g
  sold: weight

- name: turkey tenderloin
  id: turkey-tenderloin
  plural: turkey tenderloins
  spellings: [turkey breast tenderloin]
  short: [turkey]
  aisle: Meat & Seafood
  forms: [boneless]
  classes: none
  families: [turkey]
  fodmap: low
  each: 450 g
  sold: weight
  buy: Plain, not brined or marinated
  buyVital: true

- name: chicken neck
  id: chicken-neck
  plural: chicken necks
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [chicken]
  fodmap: low
  each: 80 g
  edible: 60%
  sold: weight

- name: lamb shoulder chop
  id: lamb-shoulder-chop
  plural: lamb shoulder chops
  spellings: [shoulder lamb chop, lamb shoulder steak, lamb shoulder blade chop, lamb blade chop, shoulder-blade lamb chop, lamb forequarter chop]
  short: [lamb, chop, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [lamb]
  fodmap: low
  each: 225 g
  edible: 78%
  sold: weight

- name: veal loin
  id: veal-loin
  spellings: [loin of veal]
  short: [veal, meat]
  aisle: Meat & Seafood
  classes: none
  families: [veal, beef]
  fodmap: low
  sold: weight

- name: round steak
  id: round-steak
  plural: round steaks
  sorts: [top round steak, eye of round steak, cube steaks, minute steaks]
  short: [steak, beef, meat]
  aisle: Meat & Seafood
  classes: none
  families: [beef]
  fodmap: low
  each: 450 g
  otherSizes: [cube, minute]
  sold: weight
  buy: Plain, with no marinade or brine

- name: venison steak
  id: venison-steak
  plural: venison steaks
  short: [venison, steak, meat]
  aisle: Meat & Seafood
  classes: none
  families: [venison]
  fodmap: low
  each: 170 g
  sold: weight
  buy: Plain, with no marinade or brine

- name: ground venison
  id: ground-venison
  spellings: [venison mince, minced venison]
  short: [venison, meat]
  aisle: Meat & Seafood
  classes: none
  families: [venison]
  fodmap: low
  cup: 225 g
  sold: weight
  buy: Plain, with no marinade or brine

- name: pork shoulder steak
  id: pork-shoulder-steak
  plural: pork shoulder steaks
  spellings: [pork butt steak]
  short: [pork, steak, meat]
  aisle: Meat & Seafood
  classes: none
  families: [pork]
  fodmap: low
  each: 200 g
  sold: weight
  buy: Plain, with no marinade or brine

- name: pork cutlet
  id: pork-cutlet
  plural: pork cutlets
  spellings: [pork escalope, pork leg steak]
  short: [pork, cutlet, meat]
  aisle: Meat & Seafood
  classes: none
  families: [pork]
  fodmap: low
  each: 120 g
  sold: weight
  buy: Plain, with no marinade or brine

- name: leg of pork
  id: leg-of-pork
  spellings: [pork leg]
  short: [pork, meat]
  aisle: Meat & Seafood
  classes: none
  families: [pork]
  fodmap: low
  sold: weight
  buy: Plain, with no marinade or brine

- name: country-style pork ribs
  id: country-style-pork-ribs
  spellings: [country ribs, country-style ribs, country pork ribs, country-style spareribs]
  short: [pork, ribs, meat]
  aisle: Meat & Seafood
  classes: none
  families: [pork]
  fodmap: low
  edible: 80%
  sold: weight
  buy: Plain, with no marinade or brine

- name: saddle of lamb
  id: saddle-of-lamb
  short: [lamb, meat]
  aisle: Meat & Seafood
  classes: none
  families: [lamb]
  fodmap: low
  edible: 80%
  sold: weight
  buy: Plain, with no marinade or brine

- name: wild boar
  id: wild-boar
  spellings: [boar]
  sorts: [boar loin, boar shoulder]
  short: [boar, meat]
  aisle: Meat & Seafood
  classes: none
  families: [boar, pork]
  fodmap: low
  sold: weight
  buy: Plain, with no marinade or brine

- name: chicken giblets
  id: chicken-giblets
  short: [giblets]
  aisle: Meat & Seafood
  classes: none
  families: [chicken, organ meat]
  fodmap: low
  cup: 145 g
  sold: weight
  buy: Plain, with no marinade or brine
  caution: liver

- name: turkey giblets
  id: turkey-giblets
  short: [giblets]
  aisle: Meat & Seafood
  classes: none
  families: [turkey, organ meat]
  fodmap: low
  cup: 145 g
  sold: weight
  buy: Plain, with no marinade or brine
  caution: liver

- name: cooked turkey
  id: cooked-turkey
  spellings: [leftover turkey, leftover roast turkey, leftover sliced turkey]
  short: [turkey, meat]
  aisle: Meat & Seafood
  forms: [precooked]
  classes: none
  families: [turkey]
  fodmap: low
  cup: 140 g
  each: 28 g
  sold: weight
  buy: Plain, with no sugar, starch, broth or seasoning
  buyVital: true

- name: roast beef
  id: roast-beef
  spellings: [cooked beef, deli roast beef]
  short: [beef, meat]
  aisle: Meat & Seafood
  forms: [precooked]
  classes: none
  families: [beef]
  fodmap: low
  cup: 140 g
  each: 28 g
  sold: weight
  buy: Plain, with no sugar, starch, broth or seasoning
  buyVital: true

- name: roast pork
  id: roast-pork
  spellings: [cooked pork]
  short: [pork, meat]
  aisle: Meat & Seafood
  forms: [precooked]
  classes: none
  families: [pork]
  fodmap: low
  cup: 140 g
  each: 28 g
  sold: weight
  buy: Plain, with no sugar, starch, broth or seasoning
  buyVital: true

- name: roast lamb
  id: roast-lamb
  spellings: [cooked lamb]
  short: [lamb, meat]
  aisle: Meat & Seafood
  forms: [precooked]
  classes: none
  families: [lamb]
  fodmap: low
  cup: 140 g
  each: 28 g
  sold: weight
  buy: Plain, with no sugar, starch, broth or seasoning
  buyVital: true

- name: Serrano ham
  id: serrano-ham
  spellings: [jamón serrano]
  sorts: [Ibérico ham, jamón ibérico]
  short: [ham]
  aisle: Meat & Seafood
  forms: [cured]
  classes: none
  families: [pork, ham]
  fodmap: low
  cup: 140 g
  each: 15 g
  sold: weight
  buy: Only pork and salt
  buyVital: true

- name: corned beef
  id: corned-beef
  otherNames: [salt beef]
  short: [beef, meat]
  aisle: Meat & Seafood
  forms: [precooked]
  classes: [nightshade, mustard, celery]
  families: [beef]
  hides: [black pepper, celery, chili, garlic, mustard, onion, paprika]
  fodmap: high
  cup: 140 g
  each: 28 g
  sold: weight
  buy: No sugar, dextrose, rusk, starch, soy or milk powder
  buyVital: true

- name: corned beef brisket
  id: corned-beef-brisket
  short: [beef, meat]
  aisle: Meat & Seafood
  forms: [cured]
  classes: [nightshade, mustard, celery]
  families: [beef]
  hides: [black pepper, celery, chili, garlic, mustard, onion, paprika]
  fodmap: high
  cup: 140 g
  sold: weight
  buy: No sugar, dextrose, rusk, starch, soy or milk powder
  buyVital: true

- name: pastrami
  id: pastrami
  aisle: Meat & Seafood
  forms: [cured, smoked, precooked]
  classes: [nightshade, mustard, celery]
  families: [beef]
  hides: [black pepper, celery, chili, garlic, mustard, onion, paprika]
  fodmap: high
  cup: 140 g
  each: 28 g
  sold: weight
  buy: No sugar, dextrose, rusk, starch, soy or milk powder
  buyVital: true

- name: turkey bacon
  id: turkey-bacon
  short: [bacon]
  aisle: Meat & Seafood
  forms: [cured, smoked]
  classes: [nightshade, mustard, celery]
  families: [turkey]
  hides: [black pepper, celery, chili, garlic, mustard, onion, paprika]
  fodmap: high
  cup: 140 g
  each: 16 g
  sold: weight
  buy: No sugar, dextrose, rusk, starch, soy or milk powder
  buyVital: true

- name: smoked chicken
  id: smoked-chicken
  spellings: [smoked chicken breast]
  short: [chicken]
  aisle: Meat & Seafood
  forms: [precooked]
  classes: [nightshade, mustard, celery]
  families: [chicken]
  hides: [black pepper, celery, chili, garlic, mustard, onion, paprika]
  fodmap: high
  cup: 140 g
  each: 28 g
  sold: weight
  buy: No sugar, dextrose, rusk, starch, soy or milk powder
  buyVital: true

- name: smoked duck breast
  id: smoked-duck-breast
  spellings: [smoked duck]
  short: [duck]
  aisle: Meat & Seafood
  forms: [precooked]
  classes: [nightshade, mustard, celery]
  families: [duck]
  hides: [black pepper, celery, chili, garlic, mustard, onion, paprika]
  fodmap: high
  cup: 140 g
  each: 8 g
  sold: weight
  buy: No sugar, dextrose, rusk, starch, soy or milk powder
  buyVital: true

- name: andouille
  id: andouille
  spellings: [andouille sausage]
  short: [sausage]
  aisle: Meat & Seafood
  forms: [smoked, precooked]
  classes: [nightshade, mustard, celery]
  families: [pork]
  hides: [black pepper, celery, chili, garlic, mustard, onion, paprika]
  fodmap: high
  cup: 150 g
  sold: weight
  buy: No sugar, dextrose, rusk, starch, soy or milk powder
  buyVital: true

- name: beef sausage
  id: beef-sausage
  plural: beef sausages
  short: [sausage, meat]
  aisle: Meat & Seafood
  forms: [ground, cut]
  classes: [nightshade, mustard, celery]
  families: [beef]
  hides: [black pepper, celery, chili, garlic, mustard, onion, paprika, pork]
  fodmap: high
  cup: 225 g
  each: 65 g
  sold: weight
  buy: No sugar, dextrose, rusk, starch, soy or milk powder
  buyVital: true

- name: venison sausage
  id: venison-sausage
  plural: venison sausages
  short: [sausage, meat]
  aisle: Meat & Seafood
  forms: [ground, cut]
  classes: [nightshade, mustard, celery]
  families: [venison]
  hides: [black pepper, celery, chili, garlic, mustard, onion, paprika, pork]
  fodmap: high
  cup: 225 g
  each: 65 g
  sold: weight
  buy: No sugar, dextrose, rusk, starch, soy or milk powder
  buyVital: true

- name: turkey sausage
  id: turkey-sausage
  plural: turkey sausages
  short: [sausage, meat]
  aisle: Meat & Seafood
  forms: [ground, cut]
  classes: [nightshade, mustard, celery]
  families: [turkey]
  hides: [black pepper, celery, chili, garlic, mustard, onion, paprika, pork]
  fodmap: high
  cup: 225 g
  each: 65 g
  sold: weight
  buy: No sugar, dextrose, rusk, starch, soy or milk powder
  buyVital: true

- name: chicken sausage
  id: chicken-sausage
  plural: chicken sausages
  short: [sausage, meat]
  aisle: Meat & Seafood
  forms: [ground, cut, raw, precooked]
  classes: [nightshade, mustard, celery]
  families: [chicken]
  hides: [black pepper, celery, chili, garlic, mustard, onion, paprika, pork]
  fodmap: high
  cup: 225 g
  each: 85 g
  sold: weight
  buy: No sugar, dextrose, rusk, starch, soy or milk powder
  buyVital: true

- name: merguez sausage
  id: merguez-sausage
  plural: merguez sausages
  spellings: [merguez]
  short: [sausage, meat]
  aisle: Meat & Seafood
  forms: [ground, cut]
  classes: [nightshade, mustard, celery]
  families: [lamb, beef]
  hides: [black pepper, celery, chili, garlic, mustard, onion, paprika, pork]
  fodmap: high
  cup: 225 g
  each: 55 g
  sold: weight
  buy: No sugar, dextrose, rusk, starch, soy or milk powder
  buyVital: true

- name: Cumberland sausage
  id: cumberland-sausage
  plural: Cumberland sausages
  short: [sausage, meat]
  aisle: Meat & Seafood
  forms: [ground, cut]
  classes: [nightshade, mustard, celery]
  families: [pork]
  hides: [black pepper, celery, chili, garlic, mustard, onion, sage]
  fodmap: high
  cup: 225 g
  each: 65 g
  sold: weight
  buy: No sugar, dextrose, rusk, starch, soy or milk powder
  buyVital: true

- name: chicken carcass
  id: chicken-carcass
  plural: chicken carcasses
  short: [carcass, bones, chicken]
  aisle: Meat & Seafood
  classes: none
  families: [chicken]
  fodmap: low
  each: 450 g
  sold: piece
  buy: From a plain, unseasoned bird

- name: turkey crown
  id: turkey-crown
  plural: turkey crowns
  spellings: [bone-in turkey breast]
  short: [turkey, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [turkey]
  fodmap: low
  each: 2500 g
  edible: 80%
  sold: weight
  buy: Plain, with no marinade or brine

- name: tri-tip
  id: tri-tip
  plural: tri-tips
  spellings: [tri-tip roast]
  sorts: [tri-tip steaks]
  short: [beef, meat]
  aisle: Meat & Seafood
  classes: none
  families: [beef]
  fodmap: low
  each: 1000 g
  otherSizes: [steak]
  sold: weight
  buy: Plain, with no marinade or brine

- name: beef sirloin roast
  id: beef-sirloin-roast
  spellings: [sirloin roast]
  sorts: [top sirloin roast, sirloin tip roast]
  short: [beef, meat]
  aisle: Meat & Seafood
  classes: none
  families: [beef]
  fodmap: low
  sold: weight
  buy: Plain, with no marinade or brine

- name: rack of pork
  id: rack-of-pork
  spellings: [pork rack, pork rib roast]
  short: [pork, meat]
  aisle: Meat & Seafood
  forms: [bone-in]
  classes: none
  families: [pork]
  fodmap: low
  edible: 80%
  sold: weight
  buy: Plain, with no marinade or brine

- name: pork skin
  id: pork-skin
  spellings: [fresh pork rind]
  aisle: Meat & Seafood
  classes: none
  families: [pork]
  fodmap: low
  sold: weight
  buy: Plain, with no marinade or brine

- name: foie gras
  id: foie-gras
  aisle: Meat & Seafood
  classes: none
  families: [duck, goose, organ meat]
  fodmap: low
  sold: weight
  buy: A whole raw liver, not pâté
  caution: liver

- name: speck
  id: speck
  aisle: Meat & Seafood
  forms: [cured, smoked]
  classes: none
  families: [pork, ham]
  hides: [black pepper, garlic]
  fodmap: high
  cup: 140 g
  each: 15 g
  sold: weight
  buy: No sugar or dextrose in the cure
  buyVital: true
