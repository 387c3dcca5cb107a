title: Sesame-Seared Tuna with Cucumber Ribbons
author: gentle-plate
description: Cool, clean and light, for an evening when you want nothing heavy. The tuna has a crackling sesame crust, and ginger and lime dress the cucumber without any ~soy~. Have it rare or cooked through, as suits you.
courses: [main]
seasons: [summer]
tags: ahi, tataki, sesame crusted, fish, seafood, Japanese, Asian, pescatarian, romantic, summer
prep: 16
cook: 4
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
freezable: false
portable: false
cautions: [raw fish]
ingredients:
  - 1 ¼ lb tuna steaks, 1 inch thick, sold for eating raw
  - 1 lime, juiced
  - 1 tbsp fish sauce
  - 1 tbsp toasted sesame oil
  - ½ oz fresh ginger, finely grated
  - 4 Persian cucumbers
  - ½ tsp sea salt
  - 4 tbsp sesame seeds, black and white if possible
  - 2 tbsp avocado oil
steps:
  - Stir together the lime juice, fish sauce, sesame oil and ginger.
  - Shave the cucumbers into ribbons with a vegetable peeler and heap them on plates.
  - Pat the tuna dry and season it with the salt. Spread the sesame seeds on a plate and press both faces of each piece firmly into them.
  - Heat the avocado oil in a 12-inch skillet over medium-high heat until it shimmers. Sear the tuna for 45 to 60 seconds a side, until the crust is golden and the center still raw, then lift it onto a board.
  - For young children or anyone else who avoids rare tuna, return their share to the skillet over medium-low heat for about 3 minutes more a side, to 145°F.
  - Slice the tuna ½ inch thick with your sharpest knife. Lay it on the cucumbers and spoon the dressing over both.
serveWith: [sesame-spinach, cilantro-lime-cauliflower-rice]
