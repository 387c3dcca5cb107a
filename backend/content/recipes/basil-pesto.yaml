title: Basil and Pine Nut Pesto
author: arrowroot-kitchen
description: Well-toasted pine nuts and a spoonful of capers give this pesto its savory depth. The oil goes in last, by hand, which keeps it from turning bitter.
courses: [condiment]
seasons: [summer]
tags: green pesto, pasta sauce, spread, dip, herbs, Italian, summer, vegetarian, vegan
prep: 15
cook: 4
wait: 3
serves: 8
sizes: [4, 8, 16]
serving: 2 tbsp
freezable: true
portable: true
makes: [pesto]
ingredients:
  - ½ cup pine nuts, for grinding
  - 1 clove garlic
  - 1 tbsp capers, drained
  - ½ tsp sea salt
  - 3 oz fresh basil, leaves picked
  - ½ cup olive oil
  - 2 tsp lemon juice
steps:
  - Stir the pine nuts in a small, dry skillet over medium heat until evenly golden, 3 to 4 minutes. Spread them on a plate to cool for 3 minutes.
  - Pulse the garlic, capers and salt in a food processor until minced. Add the pine nuts and pulse until coarsely ground. The smallest batch needs a mini chopper or a mortar.
  - Add the basil and a splash of the oil. Pulse in short bursts, scraping down the bowl, to a fine, flecked paste.
  - Scrape into a bowl and stir in the lemon juice and the rest of the oil. If it is for later, save a spoonful of the oil to cover the surface.
keeping: Keeps 4 days in the fridge, or 3 months frozen in small portions.
