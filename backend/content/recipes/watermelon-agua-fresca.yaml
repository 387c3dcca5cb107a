title: Watermelon Agua Fresca
author: arrowroot-kitchen
description: Cold watermelon blended thin with lime and poured over bruised mint. Ripe fruit and a little salt make it sweet enough on its own.
courses: [drink]
seasons: [summer]
tags: fruit juice, cooler, mocktail, cold drink, Mexican, party, kids, kid-friendly, summer, vegetarian, vegan
prep: 15
cook: 0
serves: 4
sizes: [2, 4, 6, 8]
serving: 1 tall glass
freezable: false
portable: true
ingredients:
  - 4 lb watermelon, seedless, cold, weighed with its rind
  - 1 cup water, cold
  - ⅛ tsp sea salt
  - 2 limes
  - 4 sprigs fresh mint
  - ice, for serving
steps:
  - Cut the rind and any pale flesh off the watermelon and chop the red part into chunks.
  - Blend it with the water and salt on low speed for 30 seconds, just until liquid, in batches if need be.
  - Put the mint in a pitcher, squeeze in half the limes and press with a wooden spoon until the leaves are bruised but not torn.
  - Pour in the watermelon through a fine strainer, stirring to help it along. Taste, and squeeze in more lime if it seems flat.
  - Serve over ice, with any lime that is left cut into wedges.
keeping: Keeps 2 days in the fridge with the mint taken out. It separates as it stands, so stir or shake before pouring.
leftBehind:
  watermelon: 10%
