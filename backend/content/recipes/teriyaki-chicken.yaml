title: Teriyaki Chicken and Broccoli
author: small-forks
description: Shiny, sweet-and-salty bites of chicken, with little broccoli trees to mop up the sauce. Nothing in it is hot.
courses: [main]
seasons: [any]
tags: stir-fry, sticky chicken, Japanese, Asian, takeout, takeaway, skillet, one pan, kids, kid-friendly, children, family, weeknight, midweek
prep: 15
cook: 24
serves: 4
sizes: [1, 2, 3, 4, 5, 6]
freezable: false
portable: true
sweetener:
  maple syrup: glaze
serveWith: [cilantro-lime-cauliflower-rice, sesame-spinach, smashed-cucumbers]
makes: [teriyaki]
ingredients:
  - 8 tbsp coconut aminos
  - 4 tsp maple syrup
  - 2 tsp apple cider vinegar
  - 2 tsp fresh ginger, finely grated
  - ½ tsp garlic powder
  - 2 tsp arrowroot starch
  - 12 oz broccoli florets, small
  - ½ cup water
  - 4 tsp avocado oil
  - 1 ½ lb boneless chicken thighs, cut into 1-inch pieces
steps:
  - Let a helper stir the coconut aminos, maple syrup, vinegar, ginger, garlic powder and arrowroot together in a cup.
  - Put the broccoli and water in a 12-inch skillet over high heat. Cover and steam for 4 minutes, or until quite soft for a toddler, then tip it onto a plate and wipe the pan dry.
  - Heat the oil over medium-high heat. Spread out the chicken in one layer, in batches if it is a squeeze, and cook for 4 minutes a side, until browned and 165°F inside.
  - Stir the cup again and pour it in. Let it bubble for 1 minute, until thick and shiny, then turn the broccoli through it.
  - For children under four, snip the chicken into pieces no bigger than ½ inch.
keeping: Good for 3 days in the fridge. For school, pack it cold with an ice pack, or piping hot in a warmed flask.
