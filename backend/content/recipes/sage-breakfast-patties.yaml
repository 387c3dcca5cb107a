title: Sage and Fennel Breakfast Patties
author: gentle-plate
description: Bought ~sausage~ nearly always hides ~onion or garlic~. With these you know everything that went in, which is little more than pork, sage, fennel seeds and pepper.
courses: [breakfast]
seasons: [any]
tags: like breakfast sausage, sausage patties, homemade sausages, rissoles, brunch, meal prep, make ahead, cooked breakfast
prep: 12
cook: 16
serves: 4
sizes: [2, 3, 4, 5, 6, 8, 12]
serving: 2 patties
freezable: true
portable: true
ingredients:
  - 1 lb ground pork, cold and not too lean
  - 1 ½ tsp fennel seeds
  - 4 sprigs fresh sage, leaves finely chopped
  - 1 tsp sea salt
  - ½ tsp black pepper
  - ⅛ tsp ground nutmeg
  - 2 tbsp water, very cold
  - 2 tsp lard
steps:
  - Toast the fennel seeds in a dry 12-inch skillet over medium heat until fragrant, about 2 minutes. Crush them in a mortar or under a heavy pan.
  - Put the pork in a bowl with the fennel seeds, sage, salt, pepper, nutmeg and water. Knead for 1 minute, until the mixture is tacky and clings to the bowl.
  - With wet hands, shape 2 patties per serving, each ½ inch thick. Press a dimple into the centers so they stay flat.
  - Melt the lard in the skillet over medium-high heat. Fry the patties, in batches if they would touch, for 3 to 4 minutes a side, until deeply browned and 160°F inside.
keeping: You can keep cooked patties for 4 days in the fridge, or for 2 months in the freezer between squares of parchment. From frozen, they need about 8 minutes in a covered skillet over medium-low heat. If you take them with you, add an ice pack.
