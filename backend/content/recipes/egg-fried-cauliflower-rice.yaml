title: Egg-Fried Cauliflower Rice
author: weeknight-table
description: A bag from the freezer and a box of eggs. Cook the cauliflower until it is dry and starting to catch, and it tastes like takeout.
courses: [main]
seasons: [any]
tags: like fried rice, stir-fry, Chinese, Asian, takeout, takeaway, wok, skillet, one pan, budget, low carb, weeknight, midweek, kids, meatless, veggie, vegetarian
prep: 9
cook: 20
serves: 4
sizes: [1, 2, 3, 4, 5, 6]
freezable: false
portable: true
serveWith: [smashed-cucumbers, sesame-spinach]
ingredients:
  - 4 tbsp avocado oil, divided
  - 8 large eggs, beaten
  - ½ tsp sea salt
  - 24 oz frozen cauliflower rice, divided
  - 2 carrots, coarsely grated
  - 4 scallions, sliced
  - 4 tsp fresh ginger, grated
  - 4 tbsp coconut aminos
  - 2 tsp toasted sesame oil
steps:
  - Heat a quarter of the avocado oil in a wok or 12-inch skillet over medium-high heat. Scramble the eggs with the salt for 2 minutes, until set. Tip into a big bowl.
  - Turn the heat to high. Add another quarter of the avocado oil and half the cauliflower, still frozen. Fry for 5 to 6 minutes, until it stops steaming and browns in spots. Into the bowl.
  - Add half the remaining avocado oil and the rest of the cauliflower. Fry for 5 to 6 minutes, and into the bowl again. All at once, it would stew.
  - Fry the carrots, scallions and ginger in the rest of the avocado oil for 2 minutes.
  - Tip everything back in. Add the coconut aminos and sesame oil and toss for 1 minute, chopping up the egg.
keeping: Fridge, 3 days. Carry it with an ice pack, and reheat until steaming.
