title: Plantain Chips with Guacamole
author: arrowroot-kitchen
description: Oven-baked chips sturdy enough to scoop a chunky guacamole. Choose hard, fully green plantains, since yellow ones bake up sweet and chewy.
courses: [snack]
seasons: [any]
tags: tortilla chips, crisps, avocado dip, Mexican, baked, appetizer, starter, nibbles, party, game day, vegetarian, vegan
prep: 22
cook: 25
wait: 10
serves: 4
sizes: [2, 4, 6, 8]
freezable: false
portable: true
makes: [chips, guacamole]
ingredients:
  - 2 green plantains
  - 3 tbsp avocado oil
  - 1 tsp sea salt, divided
  - 1 shallot, finely chopped
  - 1 jalapeño, seeded and minced
  - ¼ cup cilantro, chopped, divided
  - 2 avocados, ripe
  - 1 lime, halved
steps:
  - Heat the oven to 375°F and line two sheet pans with parchment. Trim the plantains, slit the skin along its ridges and pry it off with your thumb.
  - Slice the plantains on a slant, as thin as a coin; a mandoline keeps them even. Toss with the oil and half the salt and lay them out without overlapping.
  - Bake for 10 minutes, then turn the slices and swap the pans. Bake until golden and firm in the middle, 8 to 15 minutes more, removing each one as it is done.
  - Cool on a rack for 10 minutes to finish crisping.
  - Meanwhile, crush the shallot, jalapeño, half the cilantro and the rest of the salt to a rough paste, in a mortar or with the side of a knife.
  - Mash in the avocados, leaving some lumps. Squeeze in the lime to taste, fold in the remaining cilantro and serve with the plantain chips.
keeping: The chips keep 3 days in an airtight jar. The guacamole keeps 1 day in the fridge with plastic wrap pressed onto its surface.
