title: Caramelized Onion Soup
author: slow-hearth
description: There is no hurrying a potful of onions down to mahogany, so choose a day when you are glad to stay near the stove. Beef bone broth loosens them, and thyme sizzled in brown butter finishes the bowl, which is why no other fat will do.
courses: [soup]
seasons: [autumn, winter]
tags: French onion soup, caramelised, slow cooked, starter, comfort food, winter
prep: 20
cook: 110
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
freezable: true
portable: true
ingredients:
  - 3 lb yellow onions
  - 6 tbsp butter, divided
  - 1 ¼ tsp sea salt
  - 2 cloves garlic, minced
  - 6 cups beef bone broth, unsalted
  - 2 bay leaves
  - 8 sprigs fresh thyme, leaves picked
  - 2 tsp apple cider vinegar
  - ½ tsp black pepper
steps:
  - Halve the onions and slice them from root to tip, ¼ inch thick. Melt two-thirds of the butter in a 5-quart Dutch oven over medium heat.
  - Add the onions and salt, cover and cook for 15 minutes, stirring twice, until collapsed and swimming in their juices.
  - Uncover and cook the onions for about 45 minutes, stirring often, until golden. Lower the heat to medium-low once the juices have gone.
  - Now let a brown film form on the pot, loosen it with a splash of water and stir it in. Repeat for 15 to 20 minutes, until the onions are mahogany all through.
  - Stir in the garlic for 1 minute. Add the broth, bay leaves and half the thyme, and simmer partly covered for 25 minutes.
  - Meanwhile, swirl the remaining butter in a small pan over medium heat until it is flecked brown and smells toasty, about 3 minutes. Off the heat, add the remaining thyme, which will spit.
  - Remove the bay leaves and season the soup with the vinegar and pepper. Ladle into bowls and spoon the brown butter on top.
keeping: It will keep 4 days in the fridge, or 3 months in the freezer. The last of the butter is best browned on the day, and may be stirred in if the soup is to go in a flask.
