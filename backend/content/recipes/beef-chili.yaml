title: Slow Beef Chili
author: slow-hearth
description: A dark, thick bowl, more warm than hot, with sweet potato where the ~beans~ would be. It is good after an hour on the stove and better after a night in the fridge.
courses: [main]
seasons: [autumn, winter]
tags: chili con carne, chilli, beanless, stew, Tex-Mex, American, one pot, slow cooker, crockpot, pressure cooker, Instant Pot, batch cooking, game day, comfort food, family
prep: 20
cook: 95
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
freezable: true
portable: true
serveWith: [butter-biscuits, cilantro-lime-cauliflower-rice, green-salad]
cooker: Brown the beef, vegetables and spices as written, and use half the broth. Put the sweet potatoes in from the start, and slow-cook on low for 6 hours or pressure-cook on high for 10 minutes with a natural release. Never give a pressure cooker less liquid than its maker asks.
ingredients:
  - 1 tbsp avocado oil
  - 1 ¼ lb ground beef
  - 1 tsp sea salt
  - 1 yellow onion, chopped
  - 1 red bell pepper, chopped
  - 4 cloves garlic, chopped
  - 2 tbsp ground ancho chili
  - 2 tsp ground cumin
  - 2 tsp cocoa powder
  - 1 tsp dried oregano
  - 14 oz crushed tomatoes
  - 2 cups beef bone broth, unsalted
  - 1 lb sweet potatoes, peeled and cut into ¾-inch cubes
  - 2 tsp apple cider vinegar
  - 1 avocado, diced at the last moment
  - 4 tbsp cilantro, chopped
steps:
  - Heat the oil in a Dutch oven over medium-high heat. Press in the beef, sprinkle with the salt and leave it alone for 5 minutes to take on a dark underside, then break it up.
  - Add the onion and bell pepper and cook for 8 minutes, until soft. Stir in the garlic, ground ancho chili, cumin, cocoa and oregano and let them fry for 1 minute.
  - Pour in the tomatoes and broth and scrape the bottom clean. Set the lid ajar and let it barely bubble for 45 minutes, stirring when you pass.
  - Add the sweet potatoes and simmer, covered, for 30 minutes more, until they are tender. Add a little water if the pot begins to catch.
  - Crush a few cubes against the side to thicken it, and stir in the vinegar. Ladle into bowls and top with the avocado and cilantro.
keeping: Without its toppings it will keep 4 days in the fridge or 3 months in the freezer. Brought back to the boil and put in a warmed flask, it will see you through a cold day out.
