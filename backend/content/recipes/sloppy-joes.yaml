title: Turkey ~Sloppy Joes~
author: small-forks
description: Sweet, saucy and meant to be messy, with the vegetables chopped too small to pick out. Make the buns and the ketchup on an earlier day, as the time here leaves them out.
courses: [main]
seasons: [any]
tags: sandwiches, like burgers, mince, American, skillet, hidden vegetables, kids, kid-friendly, children, family, weeknight, midweek, picky eaters, fussy eaters
prep: 12
cook: 21
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
freezable: true
portable: false
serveWith: [creamy-coleslaw, dill-carrots, sweet-potato-fries]
ingredients:
  - 4 tsp olive oil
  - 1 lb ground turkey
  - 1 red bell pepper, very finely chopped
  - 1 carrot, finely grated
  - 2 tsp onion powder
  - ½ tsp smoked paprika
  - ½ tsp sea salt
  - 8 tbsp homemade ketchup
  - 2 tbsp tomato paste
  - ½ cup water
  - 4 homemade cassava buns, split
steps:
  - Heat the oil in a large skillet over medium-high heat. Add the turkey, bell pepper and carrot and cook for 8 minutes, breaking the meat up finely, until no pink is left (165°F).
  - Stir in the onion powder, paprika and salt, then the ketchup, tomato paste and water.
  - Simmer over medium-low heat for 8 to 10 minutes, until the vegetables are soft and a spoonful holds its shape.
  - Meanwhile, toast the buns, cut side down, in a dry pan for 2 minutes.
  - Pile the filling inside and hand out napkins. Toddlers do better with it in a bowl, and toasted strips for dipping.
keeping: The filling is good for 3 days in the fridge or 3 months in the freezer. Store the buns apart.
