title: Hollandaise
author: arrowroot-kitchen
description: Warm, airy and sharp with lemon, whisked over steam in the classic way. Butter is the whole flavor of this sauce, so it has no dairy-free swap.
courses: [condiment]
seasons: [spring]
tags: hollandaise sauce, eggs Benedict, French, brunch, vegetarian
prep: 6
cook: 12
serves: 4
sizes: [4, 6, 8]
serving: about 3 tbsp
freezable: false
portable: false
cautions: [raw egg]
makes: [hollandaise]
ingredients:
  - 8 tbsp butter, unsalted -> 7 tbsp ghee
  - 2 egg yolks, pasteurized
  - 1 tbsp water, cold
  - 1 tbsp lemon juice, divided
  - ¼ tsp sea salt
  - cayenne pepper, to taste
steps:
  - Melt the butter over low heat and pour it into a pitcher. Bring 1 inch of water to a bare simmer in a saucepan.
  - Choose a heatproof bowl that will sit on the saucepan without touching the simmering water. Whisk the yolks in it with the cold water and half the lemon juice.
  - Set the bowl over the steam and whisk until the yolks are pale, doubled and hold a trail, about 3 minutes. Lift it off whenever the edges start to set.
  - Off the heat, whisk in the warm butter, by drops at first and then in a thin stream, until the sauce is thick and glossy.
  - If it looks oily or splits, whisk it little by little into a spoonful of hot water in a clean bowl.
  - Season with the salt, a pinch of cayenne and the rest of the lemon juice, and serve warm.
keeping: Holds for 30 minutes, covered, over warm water off the heat. It does not reheat.
