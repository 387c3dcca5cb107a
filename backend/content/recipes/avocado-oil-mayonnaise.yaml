title: Avocado Oil Mayonnaise
author: arrowroot-kitchen
description: Thick, glossy and mild, made with nothing but a bowl and a whisk. Patience with the first few spoonfuls of oil is the whole trick.
courses: [condiment]
seasons: [any]
tags: like homemade mayo, sauce, spread, dressing, no cook, basics, vegetarian
prep: 13
cook: 0
serves: 16
sizes: [8, 16, 24, 32]
serving: about 1 tbsp
freezable: false
portable: false
cautions: [raw egg]
makes: [avocado oil mayonnaise]
ingredients:
  - 2 egg yolks, pasteurized, at room temperature
  - 1 tsp Dijon mustard
  - 2 tsp water
  - ½ tsp sea salt
  - 4 tsp lemon juice, divided
  - 1 cup avocado oil, a mild one
steps:
  - Steady a bowl on a damp towel. Whisk the yolks, mustard, water, salt and half the lemon juice in it until frothy.
  - Whisking all the time, add a quarter of the oil a few drops at a time until the mixture turns pale and starts to thicken, about 2 minutes.
  - Pour in the rest of the oil in a thin thread, still whisking, and pause whenever it pools. In about 5 minutes the sauce should hold its shape.
  - If it splits and turns thin, put a small spoonful of water in a clean bowl and whisk the split mixture into it, drop by drop at first.
  - Whisk in the remaining lemon juice, scrape into a clean jar and refrigerate.
keeping: Keeps 4 days, covered, in the fridge.
