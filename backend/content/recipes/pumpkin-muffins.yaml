title: Egg-Free Pumpkin Muffins
author: small-forks
description: Moist, a little dense and smelling of cinnamon, with no ~eggs or nuts~ to keep them out of a classroom. They are stirred together with a spoon, so children can do most of it.
courses: [breakfast, snack]
seasons: [autumn, winter]
tags: eggless muffins, like pumpkin spice, baking, cooking with kids, Halloween, fall, lunchbox, school snack, make ahead, kids, kid-friendly, children, toddlers, vegan, vegetarian
prep: 18
cook: 35
wait: 45
serves: 12
sizes: [6, 12, 24]
pansForEverySize: true
serving: 1 muffin
freezable: true
portable: true
sweetener: crumb
ingredients:
  - 4 tbsp ground flaxseed
  - 6 tbsp water, warm
  - 1 cup pumpkin purée
  - ½ cup maple syrup
  - 6 tbsp avocado oil
  - 1 tbsp apple cider vinegar
  - 1 ¼ cups cassava flour, spooned and leveled
  - 6 tbsp coconut flour
  - 2 tsp ground cinnamon
  - ½ tsp ground ginger
  - 1 tsp baking soda
  - 1 tsp cream of tartar
  - ¼ tsp sea salt
steps:
  - Heat the oven to 350°F. Put one parchment liner per serving in a standard muffin pan, or two pans for the largest batch.
  - Stir the flaxseed and water in a big bowl and leave for 5 minutes, until gloopy. Stir in the pumpkin purée, maple syrup, oil and vinegar.
  - In another bowl, mix the cassava flour, coconut flour, cinnamon, ginger, baking soda, cream of tartar and salt, squashing any lumps.
  - Stir the dry into the wet. It should be too thick to pour, so do not thin it. Spoon it into the liners straight away. Round the tops with a wet finger, as they keep the shape you give them.
  - Bake for 33 to 37 minutes, until cracked and firm on top, and a toothpick brings out no wet batter.
  - Move them to a rack and cool for 45 minutes. The wait is hard, but they are gummy inside until they are cold.
keeping: Good for 1 day in a tin, 5 days in the fridge or 3 months in the freezer. A frozen one thaws in a lunchbox by noon.
