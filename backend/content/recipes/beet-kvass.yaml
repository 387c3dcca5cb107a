title: Beet Kvass
author: arrowroot-kitchen
description: The earthy, sour ferment of Ukrainian and Polish kitchens. It is a brine, and as salty as one, so it is drunk cold from a very small glass. A little live sauerkraut gets it off to a quick start.
courses: [drink]
seasons: [autumn, winter]
tags: fermented, probiotic, tonic, Ukrainian, Polish, Eastern European, vegetarian, vegan
prep: 15
cook: 0
wait: 7320
serves: 16
sizes: [4, 8, 16, 32]
serving: ¼ cup
freezable: false
portable: false
cautions: live ferment
withhold:
  fodmap: Fermenting can make mannitol, which the figure for raw beets does not allow for.
ingredients:
  - 1 lb beets, scrubbed and trimmed
  - 1 oz fresh ginger, sliced
  - ¼ cup sauerkraut, raw and unpasteurized, with its brine
  - 4 tsp non-iodized sea salt, fine
  - 4 cups water, filtered
steps:
  - Wash a 2-quart jar in hot, soapy water and rinse well. Use a 1-pint jar for four servings, a 1-quart jar for eight, and a pair of large ones for the biggest batch.
  - Cut the unpeeled beets into ¾-inch chunks. Do not grate them, or they will ferment too fast and turn syrupy.
  - Put the sauerkraut and ginger in the jar and pile the beets on top.
  - Dissolve the salt in the water and pour it in, leaving at least 1 inch of headroom. Hold everything under the brine with a fermenting weight and put the lid on loosely, so gas can escape.
  - Stand the jar on a plate, out of the sun, at 65°F to 72°F for about 5 days. Check daily that nothing has surfaced, and skim off any flat white film. If you see fuzzy mold, or it is slimy or smells rotten, throw it all out.
  - It is ready when deep purple, faintly fizzy and clearly sour, with a pH below 4.2 if you have test strips. A cool room may need up to 2 days more. If it has not soured by then, do not drink it.
  - Strain into clean bottles and chill for 2 hours. Serve as it is, or with cold water for a milder drink.
keeping: Keeps 1 month in the fridge. Loosen the caps once a week to let out any pressure.
leftBehind: unknown
