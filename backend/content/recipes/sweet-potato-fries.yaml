title: Sweet Potato Oven Fries
author: small-forks
description: A vegetable that nobody has to be talked into. These fries are brown at the tips, soft in the middle and made for dipping. Children can line them up on the pan, with one rule, which is no touching.
courses: [side]
seasons: [autumn, winter]
tags: sweet potato chips, wedges, French fries, baked, roasted, crispy, vegetables, finger food, kids, kid-friendly, children, toddlers, vegetarian, vegan
prep: 15
cook: 30
wait: 5
serves: 4
sizes: [2, 3, 4, 5, 6]
freezable: true
portable: false
ingredients:
  - 1 ½ lb sweet potatoes
  - 4 tsp arrowroot starch
  - ½ tsp garlic powder
  - 3 tbsp avocado oil
  - ½ tsp sea salt
steps:
  - Heat the oven to 425°F, with racks in the upper and lower thirds. Line large sheet pans with parchment, enough to give every fry its own space.
  - Peel the sweet potatoes and cut a thin slice off one side so that they sit steady. Cut into planks a little over ¼ inch thick, then into sticks, and dry them in a towel.
  - Toss in a large bowl with the arrowroot and garlic powder. Add the oil and toss again, until no white patches remain.
  - Lay the fries out so that none touch, and bake for 15 minutes.
  - Turn them, move the pans between the racks and bake for 10 to 15 minutes more, until brown at the edges and a little puffed.
  - Sprinkle with the salt only now, as it would soften them in the oven, and leave on the pans for 5 minutes to firm up. Give toddlers the softest fries, with any hard tips pinched off.
keeping: Best straight away. Any that escape are good for 3 days in the fridge, or 2 months in the freezer; bake from frozen at 400°F for about 12 minutes.
