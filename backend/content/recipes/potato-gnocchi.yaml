title: Potato Gnocchi with Sage
author: arrowroot-kitchen
description: Light little pillows, boiled and then browned with crisp sage and spinach. Baking the potatoes keeps them dry, so they need very little to hold them together.
courses: [main]
seasons: [autumn, winter]
tags: dumplings, like pasta, Italian, homemade, weekend, comfort food, kids, meatless, veggie, vegetarian
prep: 45
cook: 80
wait: 10
serves: 4
sizes: [1, 2, 3, 4, 5, 6]
freezable: true
portable: false
serveWith: [green-salad, charred-broccoli]
makes: [gnocchi]
leftBehind: nothing
ingredients:
  - 2 ½ lb russet potatoes, scrubbed
  - 4 egg yolks
  - 1 tsp sea salt
  - 1 cup potato starch, divided
  - ½ cup cassava flour
  - 6 tbsp butter, divided -> 4 tbsp olive oil, divided -> 4 tbsp ghee, divided
  - 16 fresh sage leaves
  - 4 oz baby spinach
  - 2 tsp lemon juice
  - black pepper, to taste
steps:
  - Heat the oven to 400°F. Prick the potatoes and bake them on the rack for 1 hour, until soft right through.
  - Split them at once, scoop out the flesh and press it through a ricer onto a board. Spread it out and let it steam dry for 10 minutes.
  - Drizzle with the yolks and sprinkle with the salt, the cassava flour and three-quarters of the potato starch. Fold and press into a smooth, soft dough, and put a wide pot of water on to boil.
  - Dust the board with the remaining potato starch. Roll the dough into short ropes ¾ inch thick, cut them into 1-inch pieces and roll each down the back of a fork. Simmer one as a test, and if it frays, knead in what is left on the board.
  - Cook the gnocchi in batches at a gentle simmer, never a rolling boil. Once they float, give them 30 seconds, then lift them onto a tray to firm up.
  - Heat half the butter in a large nonstick skillet over medium-high heat until it {foams|shimmers}. Add half the sage and half the gnocchi and fry for 2 minutes a side, until golden. Tip onto a warm dish and repeat with the remaining butter and sage.
  - Wilt the spinach in the hot pan, add the lemon juice and pepper, and fold it through the gnocchi.
keeping: Freeze them uncooked on a tray, then bag them for up to 2 months. Simmer from frozen, a few at a time. Cooked, they keep 2 days in the fridge.
