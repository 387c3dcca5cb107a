title: Steamed Cod with Ginger and Scallion Greens
author: gentle-plate
description: Few ways of cooking are gentler than Cantonese steaming. The cod slides apart in thick flakes, and hot oil wakes up the ginger. Only the green of the scallion is used, as that is the part low in FODMAPs.
courses: [main]
seasons: [spring]
tags: steamed fish, white fish, seafood, Chinese, Cantonese, Asian, pescatarian, light, healthy, weeknight, midweek
prep: 17
cook: 12
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
freezable: false
portable: false
ingredients:
  - 1 ½ lb cod fillets, thick and skinless
  - 2 oz fresh ginger, peeled
  - 1 cup scallion greens, cut into long thin shreds
  - ¼ tsp sea salt
  - 4 tsp fish sauce
  - 1 lime, juiced
  - 2 tsp toasted sesame oil
  - 3 tbsp avocado oil
  - ½ bunch cilantro, tender sprigs
steps:
  - Set a rack in a wide, deep pan, add 1 inch of water and bring it to a boil. Slice half the ginger into coins and cut the rest into the finest matchsticks you can.
  - Cut the cod into one piece per serving, pat it dry and sprinkle with the salt. Lay it on the ginger coins on a rimmed heatproof plate that fits the pan.
  - Set the plate on the rack, cover and steam over medium-high heat for 7 to 10 minutes, until the cod flakes and reaches 145°F.
  - Stir together the fish sauce, lime juice and sesame oil. Mellow this sauce with liquid from the steaming plate, a spoonful per serving.
  - Lift the cod onto a warm heatproof platter, leaving the coins behind. Pile the ginger matchsticks and scallion greens on top.
  - Heat the avocado oil in a small saucepan until it shimmers, about 2 minutes. Stand back and pour it over the ginger, which should crackle.
  - Spoon the sauce around the cod, scatter with the cilantro and serve at once.
serveWith: [sesame-spinach, cilantro-lime-cauliflower-rice, smashed-cucumbers]
leftBehind:
  fresh ginger: half
