title: Sole Meunière
author: weeknight-table
description: Thin fish, a hot pan, lemon and parsley. It cooks so fast that the table should be set before you start.
courses: [main]
seasons: [any]
tags: pan fried fish, white fish, flounder, plaice, seafood, French, pescatarian, skillet, one pan, weeknight, midweek, easy
prep: 8
cook: 12
serves: 4
sizes: [1, 2, 3, 4, 5, 6]
freezable: false
portable: false
serveWith: [green-salad, dill-carrots, mashed-potatoes]
leftBehind:
  cassava flour: half
ingredients:
  - 1 ½ lb sole fillets, skinless
  - ½ tsp sea salt
  - ¼ tsp black pepper
  - 4 tbsp cassava flour
  - 2 tbsp avocado oil, divided
  - 4 tbsp butter -> 3 tbsp olive oil -> 3 tbsp ghee
  - 2 tbsp lemon juice
  - 2 tbsp parsley, chopped
steps:
  - Pat the sole dry. Season with the salt and pepper, dust with the cassava flour and shake off the excess.
  - Heat half the avocado oil in a 12-inch nonstick skillet over medium-high heat. Fry half the fish for 2 minutes, turn with a wide spatula and give it 1 to 2 minutes more, until opaque and flaking. Move to warm plates.
  - Repeat with the remaining avocado oil and fish. Wipe out the pan.
  - Lower the heat to medium. Add the butter and swirl for 1 minute, until {it turns brown and smells toasted|hot}.
  - Off the heat, add the lemon juice and parsley. Stand back, it spits. Spoon over the fish and eat now.
keeping: Best at once. Fridge, 1 day.
