title: Creamy Tomato Soup
author: small-forks
description: No bits! This is smooth all the way to the bottom of the mug. The carrots vanish into it and take the sharp edge off the tomatoes, and whether you mention them is up to you.
courses: [soup]
seasons: [autumn, winter]
tags: cream of tomato, tomato bisque, vegetable soup, lunch, comfort food, one pot, kids, kid-friendly, children, family, easy, picky eaters, fussy eaters
prep: 13
cook: 24
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
freezable: true
portable: true
ingredients:
  - 3 tbsp butter -> 2 tbsp olive oil -> 2 tbsp coconut oil -> 2 tbsp ghee
  - 1 yellow onion, thinly sliced
  - 2 carrots, coarsely grated
  - ½ tsp sea salt
  - 28 oz crushed tomatoes
  - 2 cups chicken bone broth, unsalted
  - 2 sprigs fresh basil
  - ½ cup coconut milk
steps:
  - "{Melt|liquid=Warm} the butter in a 4-quart pot over medium heat. Add the onion, carrots and salt, cover and cook for 5 minutes, stirring once or twice, until soft but not brown."
  - Add the tomatoes, broth and basil and bring to a boil over high heat.
  - Lower the heat and simmer, partly covered, for 10 minutes, until a shred of carrot mashes easily against the side of the pot.
  - Off the heat, take out the basil and pour in the coconut milk. Blend with an immersion blender for a full 2 minutes, until perfectly smooth, thinning with water if you like.
  - Ladle into mugs or bowls. Stir a child's portion and try it yourself first, as thick soup holds its heat.
keeping: Good for 4 days in the fridge, or 3 months in the freezer. Off to school? Bring it to a simmer and pour it into an insulated jar warmed with boiling water.
