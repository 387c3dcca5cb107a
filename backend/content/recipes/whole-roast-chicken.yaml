title: Sunday Roast Chicken
author: slow-hearth
description: One bird, salt, lemon and a hot oven, with onions underneath to catch what falls. Salt it the night before if you remember, and save the carcass for the stockpot.
courses: [main]
seasons: [any]
tags: whole roast chicken, roasted chicken, roast dinner, roast chook, Sunday lunch, comfort food, family, holiday, leftovers
prep: 20
cook: 75
wait: 15
serves: 5
sizes: [3, 4, 5, 6]
freezable: true
portable: false
serveWith: [mashed-potatoes, dill-carrots, everyday-gravy]
leftBehind:
  fat from whole chicken: 1/3
ingredients:
  - 5 lb whole chicken, sold as a single bird
  - 1 ¾ tsp sea salt
  - ½ tsp black pepper
  - 10 oz yellow onions, cut into thick rings
  - 2 ½ tbsp butter, soft -> 5 tsp olive oil -> 5 tsp duck fat, soft -> 5 tsp ghee, soft
  - 5 tsp fresh thyme, chopped
  - 10 tbsp water
  - 5 tsp lemon juice
steps:
  - Heat the oven to 425°F. Take out any ~giblets~ and dry the chicken with paper towels, but do not rinse it. Rub it inside and out with the salt and pepper.
  - Lay the onions in a roasting pan not much bigger than the bird, add the water and sit the chicken on top, breast up. Tuck the wing tips under and leave the legs untied, so that the heat can reach the thighs.
  - Loosen the skin over the breast with a finger and push the thyme beneath it, where it cannot burn. {Smear|liquid=Brush} the butter all over the outside.
  - Roast for 70 to 80 minutes, until the thickest parts of breast and thigh both read at least 165°F. The smallest bird needs only two-thirds as long, and the largest a little longer. Add a splash of ~water~ to the pan whenever it dries.
  - Tip the juices from inside the bird into the pan, and rest it on a board, uncovered, for 15 minutes.
  - Spoon off most of the fat. Bring the pan to a bubble on the stove, stir in the lemon juice, and serve these juices and the onions over the carved meat.
keeping: Take the meat off the bones within 2 hours. It will keep 4 days in the fridge or 3 months in the freezer.
