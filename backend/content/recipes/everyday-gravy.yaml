title: Everyday Gravy
author: arrowroot-kitchen
description: A smooth brown gravy that needs no roast. Cassava flour is toasted for color and flavor, and it reheats without turning thin or stringy.
courses: [condiment]
seasons: [autumn, winter]
tags: brown gravy, chicken gravy, sauce, basics, Sunday roast, Thanksgiving, Christmas, comfort food
prep: 5
cook: 13
serves: 4
sizes: [2, 3, 4, 5, 6, 8, 12]
serving: 6 tbsp
freezable: true
portable: false
makes: [gravy]
ingredients:
  - 3 tbsp butter -> 2 tbsp duck fat -> 2 tbsp olive oil -> 2 tbsp ghee
  - 3 tbsp cassava flour
  - 1 tsp onion powder
  - 1 tsp fresh thyme, finely chopped
  - 2 cups chicken bone broth, unsalted, cold
  - ½ tsp sea salt
  - black pepper, to taste
  - 1 tsp balsamic vinegar
steps:
  - "{Melt|liquid=Warm} the butter in a saucepan over medium heat. Whisk in the cassava flour and cook for 4 to 5 minutes, whisking often, until it is the brown of a paper bag and smells toasted."
  - Take the pan off the heat and stir in the onion powder and thyme. Whisk in the broth a splash at a time at first, as it will spit and seize, then in a stream.
  - Bring to a simmer and cook for 5 minutes, until the gravy coats a spoon. If you have a roast resting, tip in its juices.
  - Stir in the salt, pepper and vinegar. The gravy thickens as it stands, so loosen it with hot water if it has to wait.
keeping: Keeps 2 days in the fridge or 3 months in the freezer. Whisk it as it comes back to a boil.
