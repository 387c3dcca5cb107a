title: Soft Beef Tacos
author: small-forks
description: Gently spiced beef, with a carrot grated in where nobody will find it, and bowls of toppings to pass around. Make the tortillas first, or raid the freezer, as the time here leaves them out.
courses: [main]
seasons: [any]
tags: taco night, taco meat, mince, wraps, Mexican, Tex-Mex, kids, kid-friendly, children, family, hidden vegetables, finger food, weeknight, midweek
prep: 13
cook: 17
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
serving: 2 tacos
freezable: false
portable: false
serveWith: nothing
makes: [tacos]
ingredients:
  - 1 lb ground beef
  - 1 carrot, finely grated
  - 2 tbsp tomato paste
  - 2 tsp paprika
  - 2 tsp ground cumin
  - 1 tsp onion powder
  - ½ tsp garlic powder
  - ½ tsp sea salt
  - ½ cup water
  - 8 homemade cassava tortillas, thawed if frozen
  - 4 oz romaine lettuce, shredded
  - 2 plum tomatoes, diced
  - 1 avocado, diced
  - 1 lime, cut into wedges
steps:
  - Set a large skillet over medium-high heat. Add the beef and carrot and cook for 8 minutes, breaking the meat up small, until browned with no pink left (160°F).
  - Stir in the tomato paste, paprika, cumin, onion powder, garlic powder and salt, then the water. Simmer over low heat for 6 minutes, until it is sticky enough to stay on a spoon.
  - While it simmers, warm the tortillas in a dry pan for 20 seconds a side and wrap them in a towel. Cold ones crack.
  - Put the beef on the table with the lettuce, tomatoes, avocado and lime, and let everyone fill their own. Small hands manage best with half as much in each.
keeping: Any beef left over is good for 3 days in the fridge or 3 months in the freezer.
