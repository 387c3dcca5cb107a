title: Smoky Barbecue Sauce
author: arrowroot-kitchen
description: Thick, tangy and mild enough for children, with nothing to chop. Coconut nectar gives it a dark, almost burnt sweetness and helps it cling.
courses: [condiment]
seasons: [summer]
tags: BBQ sauce, barbeque sauce, glaze, dipping sauce, basics, American, cookout, grilling, kids, vegan, vegetarian
prep: 7
cook: 25
serves: 16
sizes: [8, 16, 32]
serving: 2 tbsp
freezable: true
portable: true
sweetener: body
makes: [barbecue sauce]
ingredients:
  - 1 tbsp olive oil
  - 6 oz tomato paste
  - 1 tbsp smoked paprika
  - 2 tsp onion powder
  - 1 tsp garlic powder
  - ½ tsp black pepper
  - ¼ tsp ground allspice
  - 1 ¼ cups water
  - ½ cup coconut nectar
  - 6 tbsp apple cider vinegar
  - 1 tsp sea salt
steps:
  - Warm the oil in a deep saucepan over medium heat. Add the tomato paste and stir for 3 minutes, until it darkens and begins to stick.
  - Add the paprika, onion powder, garlic powder, pepper and allspice and stir for 30 seconds.
  - Whisk in the water, then the coconut nectar, vinegar and salt.
  - Simmer over low heat with the lid ajar for 15 to 20 minutes, stirring now and then, until a spoon leaves a trail. It sputters, so lift the lid away from you.
  - Use it warm, or cool it and pour it into a clean jar. The sharpness mellows overnight.
keeping: Keeps 10 days in the fridge or 3 months in the freezer. It scorches over a flame, so brush it on near the end of grilling.
