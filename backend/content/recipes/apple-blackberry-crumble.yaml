title: Apple and Blackberry Crumble
author: honeycomb-bakehouse
description: Craggy, golden and rubbly with hazelnuts on top; soft, tart and stained purple beneath. The apples go into the oven first, so that fruit and topping finish on the same minute.
courses: [dessert]
seasons: [summer, autumn]
tags: apple crisp, cobbler, fruit pudding, baking, British, comfort food, Sunday lunch, autumn, fall, vegetarian
prep: 22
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
  - 2 lb Granny Smith apples, peeled and cored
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
  - Meanwhile, mix the almond flour, cassava flour, coconut crystals, cinnamon and salt. Rub in the butter until a squeezed handful holds the print of your fingers, then add the hazelnuts and chill.
  - Fold the blackberries through the hot apples. Break the topping over them in clumps, large and small, without pressing it down.
  - Bake uncovered for about 30 minutes, until the juices bubble thickly and a knife slides through the fruit. Lay the foil loosely on top if it browns early.
  - Let it stand for 15 minutes before serving. The topping crisps as it cools.
keeping: Store covered in the fridge for 4 days, or freeze for 3 months. To bring back the crunch, thaw it and give it 20 minutes at 325°F.
