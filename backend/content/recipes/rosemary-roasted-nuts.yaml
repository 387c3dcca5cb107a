title: Rosemary Roasted Nuts
author: arrowroot-kitchen
description: Savory, a little hot and barely sweet, with just enough maple to make the rosemary and salt stick.
courses: [snack]
seasons: [autumn, winter]
tags: spiced nuts, mixed nuts, bar nuts, savory, savoury, nibbles, appetizer, party, Christmas, holiday, gift, vegetarian, glazed
prep: 12
cook: 15
wait: 10
serves: 12
sizes: [6, 12, 18, 24]
serving: 1 small handful
freezable: true
portable: true
sweetener: glaze
ingredients:
  - 1 cup almonds, raw
  - 1 cup pecans, raw
  - 1 cup cashews, raw
  - 2 tbsp butter, melted -> 1 ½ tbsp olive oil -> 1 ½ tbsp avocado oil -> 1 ½ tbsp ghee, melted
  - 1 tbsp maple syrup
  - 2 tbsp fresh rosemary, finely chopped
  - ¾ tsp sea salt
  - ¼ tsp cayenne pepper
steps:
  - Heat the oven to 350°F. Spread the almonds, pecans and cashews on a lined sheet pan and roast for 7 minutes.
  - Meanwhile, stir the butter, maple syrup, rosemary, salt and cayenne together in a large bowl.
  - Tip in the hot nuts, toss until evenly coated and spread them back on the pan in one layer.
  - Roast until the cashews are golden, 6 to 8 minutes more, watching closely at the end.
  - Stir once and cool on the pan for 10 minutes. They are soft while hot and turn crunchy as they cool.
keeping: Keeps 1 week in an airtight jar, or 3 months in the freezer.
