title: Lemon and Dill Turkey Meatballs
author: gentle-plate
description: Tender meatballs in a light, lemony sauce with spinach wilted through it. Grated carrot keeps them moist, and fennel seed and chives make them savory.
courses: [main]
seasons: [spring, winter]
tags: mince, rissoles, Greek, skillet, one pan, meal prep, batch cooking, light, family, kids, weeknight, midweek
prep: 20
cook: 20
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
serving: 5 meatballs with sauce
freezable: true
portable: true
serveWith: [dill-carrots, mashed-potatoes, green-salad]
makes: [meatballs]
ingredients:
  - 1 ½ lb ground turkey, dark meat if possible
  - 1 carrot, finely grated
  - 4 tbsp chives, snipped
  - 1 tsp lemon zest
  - 1 tsp fennel seeds, crushed
  - 1 tsp sea salt
  - 4 tbsp cassava flour, divided
  - 2 tbsp olive oil
  - 1 ½ cups onion-free chicken broth
  - 4 oz baby spinach
  - 2 tbsp lemon juice
  - 2 tbsp fresh dill, chopped
steps:
  - Mix the turkey, carrot, chives, lemon zest, fennel seeds, salt and three-quarters of the cassava flour until a little sticky. With wet hands, roll 5 meatballs per serving.
  - Heat the oil in a 12-inch nonstick skillet over medium-high heat. Brown the meatballs for 8 minutes, letting each side firm up before you turn it.
  - Sprinkle the remaining cassava flour into the gaps and stir it into the fat. Pour in the broth slowly, stirring as you go.
  - Cover and simmer gently for 8 minutes, until the meatballs reach 165°F.
  - Fold in the spinach until it wilts. Take off the heat, and add the lemon juice and dill.
keeping: You can keep them for 3 days in the fridge or 3 months in the freezer, in the sauce. Carry them hot in a warmed flask, or cold with an ice pack.
