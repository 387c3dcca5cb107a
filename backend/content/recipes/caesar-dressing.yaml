title: Caesar Dressing
author: arrowroot-kitchen
description: Creamy, lemony and deeply savory, stirred together from a jar of our homemade mayonnaise. Nutritional yeast does the work of the ~Parmesan~.
courses: [condiment]
seasons: [any]
tags: salad dressing, creamy, dip, basics, no cook, pescatarian
prep: 10
cook: 0
serves: 8
sizes: [4, 8, 12, 16]
serving: 2 tbsp
freezable: false
portable: false
makes: [Caesar dressing]
ingredients:
  - 6 anchovy fillets
  - 1 clove garlic, finely grated
  - 3 tbsp lemon juice
  - ¾ cup homemade mayonnaise
  - 2 tbsp nutritional yeast
  - 1 tsp Dijon mustard
  - ½ tsp black pepper
steps:
  - Chop the anchovies finely, then smear them against the board with the flat of the knife until they are a paste.
  - Stir them in a bowl with the garlic and lemon juice and leave for 2 minutes, which takes off the raw edge.
  - Whisk in the mayonnaise, nutritional yeast, mustard and pepper.
  - Thin with cold water, a spoonful at a time, until it runs slowly off the whisk.
keeping: Keeps in the fridge until the mayonnaise in it is 4 days old.
