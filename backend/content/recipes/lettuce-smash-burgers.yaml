title: Smash Burgers in Lettuce
author: weeknight-table
description: Smash it thin and it's nearly all crust. Two mustard-fried patties, seared onion, cold lettuce. Grab napkins.
courses: [main]
seasons: [summer]
tags: hamburgers, beefburgers, bunless burgers, smashed patties, lettuce wraps, American, cast iron, takeout, takeaway, weeknight, midweek, family, low carb
prep: 13
cook: 20
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
serving: 1 double burger
freezable: false
portable: false
ingredients:
  - 1 head iceberg lettuce
  - 1 ¼ lb ground beef, cold, about 20% fat
  - 1 tbsp beef tallow
  - 1 yellow onion, very thinly sliced
  - ¾ tsp sea salt, divided
  - ½ tsp black pepper
  - 4 tsp Dijon mustard
  - 1 tomato, large, sliced
  - 2 dill pickles, thinly sliced
steps:
  - Core the lettuce and peel off large leaves, stacking them into a sturdy cup for each burger. Divide the beef into 2 loose balls per serving, without kneading it.
  - Melt the tallow in a 12-inch cast-iron skillet over medium-high heat. Fry the onion with a little of the salt for 5 minutes, until limp and brown at the edges, then scrape it all onto a plate.
  - Heat to high, fan on. Set in as many balls of beef as fit 3 inches apart. Smash them at once with a stiff spatula, ¼ inch thick.
  - Season with some of the pepper and remaining salt and smear with a little mustard. Leave for about 2 minutes, until the rims are lacy and dark.
  - Scrape the patties up with all their crust, flip and cook for 1 minute more, to 160°F. Pour off the drippings and repeat with the rest of the beef.
  - Lay tomato and pickles in each lettuce cup, then a pair of patties with onion between them. Fold the leaves over, wrap the base in parchment and eat right away.
leftBehind:
  fat from ground beef: 1/3
  iceberg lettuce: half
serveWith: [sweet-potato-fries, creamy-coleslaw, burger-buns]
