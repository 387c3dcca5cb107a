title: Strawberry Jam
author: arrowroot-kitchen
description: A soft-set jam that tastes mostly of fruit. A wide pan cooks it down fast, before the berries lose their color.
courses: [condiment]
seasons: [spring, summer]
tags: jelly, preserves, conserve, spread, refrigerator jam, freezer jam, basics, afternoon tea, kids, vegetarian
prep: 15
cook: 30
wait: 80
serves: 32
sizes: [16, 32, 48]
serving: 1 tbsp
freezable: true
portable: true
sweetener: texture
makes: [jam]
leftBehind: nothing
ingredients:
  - 2 lb strawberries, hulled and quartered, a few of them underripe
  - ¾ cup honey, a mild one
  - 3 tbsp lemon juice
steps:
  - Stir the strawberries, honey and lemon juice together in your widest stainless or enameled pot. Leave for 20 minutes, until the juices run, and put two saucers in the freezer.
  - Crush the fruit roughly with a masher and bring it to a boil over medium-high heat.
  - Boil for 20 to 25 minutes, until reduced by half, with slow, glossy bubbles. Stir often, and toward the end lower the heat and stir all the time.
  - Take the pot off the heat. Drop a little jam on a cold saucer, wait 1 minute and push a finger through it. If the track fills in, boil a little longer and test again.
  - Skim off the foam and ladle into clean, warm jars, leaving ½ inch at the top. Cool for 1 hour, then cover and refrigerate.
keeping: Keeps 2 weeks in the fridge or 6 months in the freezer. It is not written for canning, so do not store it on a shelf.
