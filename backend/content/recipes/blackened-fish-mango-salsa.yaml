title: Blackened Snapper with Mango Salsa
author: weeknight-table
description: Hot iron, Louisiana spice, cold mango. Open a window first.
courses: [main]
seasons: [spring, summer]
tags: blackened fish, white fish, seafood, Cajun, spicy, pan fried, cast iron, skillet, pescatarian, weeknight, midweek, summer, taco filling
prep: 18
cook: 15
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
freezable: false
portable: false
makes: [salsa]
ingredients:
  - 2 mangoes, ripe but firm
  - 2 scallions, thinly sliced
  - 8 sprigs cilantro, chopped
  - 1 lime, juiced
  - 1 tsp sea salt, divided
  - 4 tsp paprika
  - 1 tsp dried thyme
  - 1 tsp garlic powder
  - ½ tsp black pepper
  - ½ tsp cayenne
  - 4 snapper fillets, skinless, about 6 oz each
  - 3 tbsp ghee, melted, divided -> 3 tbsp avocado oil, divided -> 3 tbsp refined coconut oil, melted, divided
steps:
  - Peel the mangoes and cut the flesh into ½-inch dice. Toss with the scallions, cilantro, lime juice and a quarter of the salt.
  - Mix the paprika, thyme, garlic powder, black pepper, cayenne and the rest of the salt.
  - Pat the snapper dry and brush it with half the ghee. Sprinkle the spice mixture over both sides and press it on.
  - Fan on, as this smokes. Heat a 12-inch cast-iron skillet over medium-high for 3 minutes. Add the rest of the ghee.
  - Cook the snapper for 2 to 3 minutes a side, in batches if crowded. No poking. You want the darkest brown crust and flesh that flakes, at 145°F.
  - Serve now. Mango on the side, so the crust stays dry.
serveWith: [cilantro-lime-cauliflower-rice, cassava-tortillas, sweet-potato-fries]
