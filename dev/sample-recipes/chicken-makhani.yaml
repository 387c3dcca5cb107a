title: Chicken Makhani
author: arrowroot-kitchen
description: Spiced thighs, seared dark at the edges, finish cooking in a mild tomato sauce that gets its silkiness from blended cashews.
courses: [main]
seasons: [any]
tags: like butter chicken, murgh makhani, tikka masala, mild curry, creamy, Indian, takeout, takeaway, family
prep: 20
cook: 50
wait: 30
serves: 4
sizes: [2, 4, 6, 8]
freezable: true
portable: false
ingredients:
  - 1 tbsp paprika
  - 2 tsp ground cumin
  - ½ tsp ground cardamom
  - ½ tsp ground cinnamon
  - ¼ tsp cayenne pepper
  - 1 ½ tsp sea salt
  - 1 ½ lb boneless chicken thighs, cut into large bites
  - 1 tbsp lemon juice
  - 4 cloves garlic, grated, divided
  - 1 oz fresh ginger, grated, divided
  - 4 tbsp ghee, divided -> 3 tbsp avocado oil, divided -> 3 tbsp coconut oil, divided -> 4 tbsp butter, divided
  - 1 yellow onion, sliced
  - 14 oz crushed tomatoes
  - ½ cup cashews, raw, for blending
  - 1 ½ cups water
steps:
  - Mix the paprika, cumin, cardamom, cinnamon, cayenne and salt. Toss the chicken with half of this mixture, the lemon juice and half the garlic and ginger, then chill for 30 minutes.
  - Heat half the ghee in a deep 12-inch skillet over {medium-high|butter=medium} heat. Sear the chicken in uncrowded batches until dark in spots, 2 to 3 minutes a side, and lift it onto a plate.
  - Lower the heat to medium and soften the onion in the same pan for 5 minutes. Stir in the remaining garlic, ginger and spice mixture for 1 minute.
  - Add the tomatoes, cashews and water and scrape the bottom of the pan clean. Cover and simmer gently until the cashews are soft, about 15 minutes.
  - Purée the sauce in a blender, with the lid vented and a towel held over it, until perfectly smooth. Pour it back into the pan.
  - Add the chicken and simmer on low, stirring often, until it reaches 165°F, 6 to 8 minutes. Stir in the rest of the ghee, and a splash of water if the sauce is too thick to pour.
keeping: Keeps 4 days in the fridge, or 3 months in the freezer. Reheat gently with a little water.
