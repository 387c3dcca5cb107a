title: Chicken Pot Pie
author: small-forks
description: Soft chicken and sweet vegetables in a creamy sauce, under a crumbly lid that is fun to crack. There is no bottom crust to fuss over, and children can cut shapes from the scraps.
courses: [main]
seasons: [autumn, winter]
tags: chicken pie, potpie, casserole, pastry, American, comfort food, make ahead, kids, kid-friendly, children, toddlers, family
prep: 35
cook: 55
wait: 10
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
pansForEverySize: true
freezable: true
portable: false
serveWith: [green-salad, apple-fennel-slaw]
makes: [pie, crust]
ingredients:
  - 1 cup cassava flour, for the crust
  - 1 tsp psyllium husk powder
  - 1 tsp sea salt, divided
  - 6 tbsp butter, cold and diced -> 5 tbsp palm shortening, cold -> 5 tbsp lard, cold and diced -> 5 tbsp ghee, chilled until firm
  - 5 tbsp water, very cold
  - 4 tsp olive oil
  - 1 yellow onion, finely chopped
  - 8 oz carrots, peeled and diced
  - 2 stalks celery, diced
  - 1 ¼ lb boneless chicken thighs, cut into ¾-inch pieces
  - ½ tsp dried thyme
  - 2 tbsp cassava flour, for the filling
  - 1 cup chicken bone broth, unsalted
  - ½ cup coconut milk
steps:
  - Mix the cassava flour for the crust with the psyllium and a quarter of the salt. Rub in the butter, then stir in the water until it holds together like clay, with a few drops more if it cracks. Wrap it and leave it somewhere cool.
  - Heat the oven to 400°F. Warm the olive oil in a wide pan over medium heat and cook the onion, carrots and celery for 8 minutes, until softening.
  - Add the chicken, thyme and remaining salt and stir for 5 minutes. Sprinkle in the cassava flour for the filling, stir in the broth and coconut milk, and simmer for 5 minutes, until thick.
  - Pour into a deep 9-inch pie dish on a rimmed baking sheet. For two people use a 7-inch dish, for five an 8-inch square and for six or more a 9x13-inch one.
  - Roll the dough between sheets of parchment to the size of the dish. Peel off the top sheet, flip it onto the filling and peel off the other. Pinch any cracks shut, cut a few slits and decorate with the scraps.
  - Bake for 30 to 35 minutes, until the lid is firm and pale gold and the filling bubbles through the slits (at least 165°F).
  - Cool for 10 minutes, and spread a child's portion out on the plate. The middle stays very hot.
keeping: Good for 3 days in the fridge or 2 months in the freezer. Thaw it, then warm it in a moderate oven. The middle should reach 165°F.
