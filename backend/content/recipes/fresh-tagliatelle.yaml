title: Fresh Tagliatelle with Burst Tomatoes
author: arrowroot-kitchen
description: Egg pasta with a proper bite, rolled by hand and tossed in a quick sauce of cherry tomatoes and basil. All you need is a rolling pin and a long knife.
courses: [main]
seasons: [summer]
tags: fresh pasta, homemade pasta, fettuccine, noodles, like spaghetti, pomodoro, Italian, weekend, kids, meatless, veggie, vegetarian
prep: 40
cook: 18
wait: 15
serves: 4
sizes: [1, 2, 3, 4, 5, 6]
freezable: false
portable: false
serveWith: [green-salad, charred-broccoli]
makes: [tagliatelle, pasta]
leftBehind:
  sea salt for the pot: 90%
  tapioca starch for dusting: half
ingredients:
  - 1 ½ cups cassava flour, spooned and leveled
  - ½ cup tapioca starch, for the dough
  - 2 tsp psyllium husk powder
  - 4 large eggs
  - 4 tbsp olive oil, divided
  - 4 tbsp tapioca starch, for dusting
  - 1 tbsp sea salt, for the pot
  - 4 cloves garlic, thinly sliced
  - 1 ½ lb cherry tomatoes, halved
  - ½ tsp sea salt, for the sauce
  - ½ cup fresh basil, torn
steps:
  - Whisk the cassava flour, the tapioca starch for the dough and the psyllium in a bowl. Add the eggs and a quarter of the oil and stir with a fork until it clumps.
  - Knead for 2 minutes, until as smooth as modeling clay. If it cracks when folded, work in water a few drops at a time. Cover tightly and rest for 15 minutes.
  - Cut the dough into one piece per serving, and keep them covered. Sprinkle each with the tapioca starch for dusting, and roll it between sheets of parchment to about 9x12 inches, as thin as a coin.
  - Cut into ribbons ½ inch wide, pressing straight down with a long knife. Leave them lying flat under a towel, as they break if coiled. Bring a large pot of water to a boil with the salt for the pot.
  - Warm the rest of the oil in a wide skillet over medium heat and cook the garlic for 1 minute. Add the tomatoes and the salt for the sauce and cook for 10 minutes, pressing on them, until they slump into a sauce.
  - Slide the ribbons off the parchment into the pot. Leave them unstirred until they rise, and simmer gently for 2 to 4 minutes in all, until tender with no chalky core.
  - Lift them into the skillet with a slotted spoon. Add the basil and turn gently, with a splash from the pot if it looks dry, and serve at once.
keeping: Best straight from the pan. The dough keeps 1 day in the fridge, tightly wrapped; let it warm up before rolling.
