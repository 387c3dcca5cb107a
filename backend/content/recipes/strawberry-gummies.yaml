title: Strawberry Gummy Stars
author: small-forks
description: Wobbly stars that taste of real strawberries, and popping them out of the molds is half the fun. Save them for ages four and up, since any gummy can choke a younger child.
courses: [snack]
seasons: [spring, summer]
tags: gummies, fruit snacks, jelly sweets, jello, lollies, candy, treat, no bake, kids, kid-friendly, children, lunchbox, party
prep: 20
cook: 5
wait: 180
serves: 8
sizes: [4, 8, 16]
serving: about 6 stars
freezable: false
portable: true
sweetener: taste
ingredients:
  - ½ cup water, cold
  - 3 tbsp gelatin
  - 10 oz strawberries, ripe, hulled
  - 2 tbsp maple syrup
  - 2 tsp lemon juice
steps:
  - Put the water in a small bowl, sprinkle the gelatin over it and stir once. Let it swell for at least 5 minutes.
  - Blend the strawberries, maple syrup and lemon juice until smooth, then press through a fine sieve into a small saucepan.
  - Warm over medium-low heat for about 4 minutes, until steaming but not bubbling. Off the heat, stir in the gelatin until the back of the spoon shows no specks.
  - Stand silicone molds with shallow 1 ½-inch stars on a tray. Skim off the foam and fill them from a pitcher. Without molds, pour a ½-inch layer into a parchment-lined dish.
  - Chill for 3 hours, until firm. Pull the edges of each mold away and push the stars out from below, or stamp them from the slab with a small cutter.
  - Have children sit down to eat them, one at a time. Do not give them to children under four.
keeping: Good for 5 days in the fridge, covered. Off to school? Tuck them right against the ice pack, or they will be a puddle by noon.
leftBehind:
  strawberries: 10%
