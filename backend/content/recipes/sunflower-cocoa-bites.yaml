title: Sunflower Cocoa Bites
author: small-forks
description: Squish, squash, lick fingers. Once the machine is unplugged, children can make these fudgy bites almost by themselves. Soft dates do the sweetening, and sunflower seeds make them fit for a nut-free classroom.
courses: [snack]
seasons: [any]
tags: energy balls, energy bites, bliss balls, chocolate truffles, sweet treat, no bake, kids, kid-friendly, children, lunchbox, after school, vegetarian, vegan, date balls
prep: 20
cook: 0
serves: 8
sizes: [8, 16, 24]
serving: 2 bites
freezable: true
portable: true
ingredients:
  - 1 cup sunflower seeds, hulled, dry-roasted, unsalted, labeled nut-free
  - 3 tbsp cocoa powder
  - ⅛ tsp sea salt
  - 8 Medjool dates, soft
  - 1 tbsp coconut oil
  - ½ tsp vanilla extract
  - 1 tbsp water, warm
steps:
  - Grind the sunflower seeds, cocoa and salt in a food processor for about 1 minute, until as fine as sand, with no hard pieces left.
  - Tear open every date and take out the pit and the hard cap, checking even those sold as pitted.
  - Add the dates, coconut oil and vanilla and process for 1 minute more. Trickle in the water with the motor running, stopping as soon as the mixture clumps.
  - Take out the blade and call the children. Roll 2 balls per serving, then squash each to under ½ inch thick, so that it is nibbled rather than popped in whole. They are ready at once, and firm up in the fridge.
  - Dense, sticky foods can choke children under four. For them, crumble the bites finely and serve with a drink of water.
keeping: Good for 1 week in the fridge, or 3 months in the freezer. Drop them into a lunchbox frozen, and they are soft by snack time.
