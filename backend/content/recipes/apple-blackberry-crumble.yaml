title: Apple and Blackberry Crumble
author: honeycomb-bakehouse
description: Soft apples stained purple with blackberries, under a craggy hazelnut topping. The fruit gets a head start, so it is tender by the time the top is golden.
courses: [dessert]
seasons: [summer, autumn]
tags: apple crisp, cobbler, fruit pudding, baking, British, comfort food, Sunday lunch, autumn, fall, vegetarian
prep: 20
cook: 55
wait: 15
serves: 8
sizes: [4, 8, 12]
freezable: true
portable: false
sweetener:
  maple syrup: body
  coconut crystals: crumb
ingredients:
  - 2 lb apples, tart, peeled and cored
  - 3 tbsp maple syrup
  - 1 tbsp arrowroot starch
  - 1 ½ cups almond flour
  - ¼ cup cassava flour
  - 6 tbsp coconut crystals
  - 1 tsp ground cinnamon
  - ¼ tsp sea salt
  - 5 tbsp butter, cold and diced -> 4 tbsp coconut oil, solid -> 4 tbsp palm shortening, cold -> 4 tbsp ghee, chilled until firm
  - ½ cup hazelnuts, roughly chopped
  - 12 oz blackberries
steps:
  - Heat the oven to 350°F. Slice the apples ¼ inch thick and toss them with the maple syrup and arrowroot in a 2½-quart baking dish.
  - Cover with foil and bake for 25 minutes, until the slices start to bend.
  - Meanwhile, mix the almond flour, cassava flour, coconut crystals, cinnamon and salt. Rub in the butter until the mixture holds when squeezed, then add the hazelnuts and chill.
  - Fold the blackberries through the hot apples. Break the topping over them in clumps, large and small, without pressing it down.
  - Bake uncovered for about 30 minutes, until the juices bubble thickly and a knife slides through the fruit. Lay the foil loosely on top if it browns early.
  - Let it stand for 15 minutes before serving. The topping crisps as it cools.
keeping: Keeps 4 days in the fridge, or 3 months in the freezer. Thaw, then reheat at 325°F for 20 minutes.
