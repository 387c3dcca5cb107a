title: Coconut Chicken Nuggets
author: small-forks
description: Yes, nuggets! These come out of the oven toasty and a little sweet, and stay juicy even cold at lunch. Put something on the table to dip them in.
courses: [main]
seasons: [any]
tags: like chicken tenders, chicken fingers, chicken strips, chicken bites, goujons, breaded, crumbed, crispy, oven baked, finger food, kids, kid-friendly, children, toddlers, family, lunchbox, popcorn chicken, picky eaters, fussy eaters
prep: 25
cook: 18
serves: 4
sizes: [2, 4, 6, 8]
serving: about 6 nuggets
freezable: true
portable: true
ingredients:
  - 3 tbsp avocado oil, divided
  - 1 lb boneless chicken thighs, trimmed of gristle
  - ¾ tsp sea salt
  - ½ tsp garlic powder
  - ½ tsp onion powder
  - 4 tbsp arrowroot starch
  - 2 large eggs
  - 1 ½ cups shredded coconut, the fine kind
steps:
  - Heat the oven to 400°F. Line a 13x18-inch sheet pan with parchment and brush it with half the oil.
  - Pat the chicken dry and cut it into flat 1 ½-inch pieces. Toss with the salt, garlic powder and onion powder, then with the arrowroot until every piece is dusty.
  - Beat the eggs in a shallow bowl and put the coconut in another. Dip each piece in egg, let it drip, then press it firmly into the coconut. One wet hand and one dry hand makes less mess.
  - Space the nuggets out on the pan and drizzle with the rest of the oil.
  - Bake for 10 minutes, turn, and bake for 6 to 8 minutes more, until golden and 165°F inside. Watch the last minutes, as coconut darkens quickly.
  - Serve warm rather than hot. For children under four, cut the nuggets into pieces no bigger than ½ inch.
keeping: Good for 3 days in the fridge, and a lunchbox needs an ice pack. Stash some in the freezer for up to 3 months, and on a frazzled evening bake them from frozen at 350°F for about 15 minutes, until hot right through.
leftBehind:
  egg: 1/3
  shredded coconut: 1/5
serveWith: [sweet-potato-fries, dill-carrots, tomato-ketchup]
