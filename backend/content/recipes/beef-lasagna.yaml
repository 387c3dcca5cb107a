title: Beef Lasagna
author: arrowroot-kitchen
description: Real sheets of ~fresh pasta~, a long-simmered meat sauce and a creamy cashew layer that browns on top. It is an afternoon's work, but the sheets need no boiling and any tears are hidden.
courses: [main]
seasons: [autumn, winter]
tags: lasagne, pasta bake, bolognese, ragu, Italian, make ahead, batch cooking, comfort food, family, potluck, kids
prep: 55
cook: 90
wait: 20
serves: 8
sizes: [4, 6, 8]
pansForEverySize: true
freezable: true
portable: false
serveWith: [green-salad, charred-broccoli]
makes: [lasagna, pasta]
leftBehind: nothing
ingredients:
  - 2 cups cashews, raw, for blending
  - 2 tbsp olive oil, divided
  - 1 ½ lb ground beef
  - 1 yellow onion, finely chopped
  - 2 carrots, grated
  - 4 cloves garlic, minced
  - 2 tsp dried oregano
  - 2 ½ tsp sea salt, divided
  - 28 oz crushed tomatoes
  - 2 cups beef bone broth, unsalted
  - 1 ½ cups cassava flour, spooned and leveled
  - ½ cup tapioca starch
  - 2 tsp psyllium husk powder
  - 4 large eggs
  - 1 ½ cups water, for blending
  - 4 tbsp nutritional yeast
  - 4 tsp lemon juice
  - ¼ tsp ground nutmeg
  - 4 tbsp fresh basil, torn
steps:
  - Cover the cashews with ~boiling water~ and leave them to soak.
  - Heat half the oil in a wide pot over medium-high heat and brown the beef for 8 minutes. Add the onion, carrots, garlic, oregano and two-thirds of the salt and cook for 5 minutes.
  - Add the tomatoes and broth and simmer with the lid ajar for 30 minutes. Keep the sauce a little loose, as the sheets will drink from it.
  - Meanwhile, whisk the cassava flour, tapioca starch and psyllium. Work in the eggs and the rest of the oil and knead until it feels like smooth clay, wetting your hands if it cracks. Cover tightly and rest for 15 minutes.
  - Drain the cashews. Blend them with the water, nutritional yeast, lemon juice, nutmeg and remaining salt until perfectly smooth.
  - Heat the oven to 375°F. Take a deep 9x13-inch dish for the largest batch, 7x11-inch for the middle one or an 8-inch square for the smallest. Cut the dough in three, and roll each piece between sheets of parchment to the size of the dish.
  - Spread a ladleful of the meat sauce in the dish. Make three layers, each of one sheet, the meat sauce and then the blended cashews, being most generous with these on top. Flip each sheet in on its paper, then peel that away. Leave no edge of dough bare, or it will bake hard.
  - Cover with parchment and foil and bake for 25 minutes. Uncover and bake for 20 minutes more, until browned in spots, bubbling and 165°F in the center.
  - Let it stand for 20 minutes so that it cuts cleanly, then scatter with the basil.
keeping: Keeps 4 days in the fridge, or 3 months in the freezer in portions. Thaw, then reheat, covered, to 165°F.
