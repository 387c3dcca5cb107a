title: Beef Keema with Spinach
author: weeknight-table
description: Ground beef, ginger, warm spices and a heap of spinach. One skillet. Make extra, because it's better tomorrow.
courses: [main]
seasons: [any]
tags: beef curry, kheema, qeema, saag, palak, Indian, Pakistani, spicy, skillet, one pan, weeknight, midweek, meal prep, savory, savoury
prep: 15
cook: 24
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
freezable: true
portable: true
ingredients:
  - 2 tbsp ghee -> 2 tbsp beef tallow -> 2 tbsp avocado oil -> 2 tbsp coconut oil
  - 2 tsp cumin seeds
  - 1 yellow onion, finely chopped
  - 4 cloves garlic, grated
  - 1 oz fresh ginger, grated
  - 1 ½ lb ground beef, lean
  - 1 ¼ tsp sea salt
  - 1 tbsp ground coriander
  - ½ tsp ground turmeric
  - ½ tsp ground cardamom
  - ½ tsp cayenne
  - 14 oz crushed tomatoes
  - 5 oz baby spinach
  - 1 lime, cut into wedges
steps:
  - Heat the ghee in a deep 12-inch skillet over medium-high heat and let the cumin seeds crackle for 20 seconds. Add the onion and fry for 5 minutes, stirring now and then, until golden at the edges.
  - Garlic and ginger in. Stir for 30 seconds.
  - Turn the heat to high and add the beef and salt. Fry for 6 to 7 minutes, breaking the meat up finely, until it is cooked through (160°F), its liquid has gone and it sizzles.
  - Lower the heat to medium. Stir in the ground coriander, turmeric, cardamom and cayenne for 30 seconds, then the tomatoes and a splash of water.
  - Simmer for about 7 minutes, until the sauce is thick and glistens at the edge.
  - Fold in the spinach by the handful until it wilts, about 2 minutes. Squeeze the lime over. Done.
keeping: Fridge, 4 days. Freezer, 3 months. Reheat with a splash of water. Taking it to work? Ice pack, or piping hot in a warmed flask.
serveWith: [cilantro-lime-cauliflower-rice, cassava-tortillas]
