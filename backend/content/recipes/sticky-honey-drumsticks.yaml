title: Sticky Honey Drumsticks
author: small-forks
description: Dinner with its own handle. The drumsticks are roasted until soft, then painted with honey, orange and the tiniest bit of ginger. Roll up their sleeves first.
courses: [main]
seasons: [any]
tags: like chicken legs, teriyaki, glazed, oven baked, roasted, sheet pan, traybake, finger food, kids, kid-friendly, children, family, picnic, easy
prep: 15
cook: 42
wait: 5
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
serving: 2 drumsticks
freezable: true
portable: true
sweetener: glaze
ingredients:
  - 8 chicken drumsticks
  - 1 tbsp avocado oil
  - ½ tsp sea salt
  - 3 tbsp honey
  - 3 tbsp coconut aminos
  - 1 orange, juiced
  - 2 tsp apple cider vinegar
  - 2 cloves garlic, finely grated
  - ¼ tsp ground ginger
steps:
  - Heat the oven to 425°F and line a rimmed sheet pan with parchment. Pat the drumsticks dry, rub them with the oil and salt, and space them out on the pan.
  - Roast for 30 minutes, turning once, until the skin is golden.
  - Meanwhile, simmer the honey, coconut aminos, orange juice, vinegar, garlic and ginger in a small saucepan over medium heat for 8 to 10 minutes, until thick enough to coat a spoon. Stay close, as it can boil over.
  - Brush the drumsticks with half the glaze and roast for 6 minutes. Turn, brush with the rest and roast for 4 to 6 minutes more. They are safe at 165°F and most tender near 185°F.
  - Cool for 5 minutes, since the glaze is scalding, then roll them in the sticky juices on the pan.
  - For children under four, pull the meat off and shred it, leaving out the skin, the gristle and the needle-thin bone that lies beside the big one.
keeping: Good for 3 days in the fridge, or 3 months in the freezer; thaw overnight in the fridge. For a picnic, pack them cold with an ice pack and plenty of napkins.
leftBehind:
  fat from chicken drumsticks: 1/5
serveWith: [sweet-potato-fries, dill-carrots, creamy-coleslaw]
