title: Cinnamon Hot Cocoa
author: arrowroot-kitchen
description: Rich and not too sweet, with plenty of cinnamon and a little arrowroot to give it body.
courses: [drink]
seasons: [winter]
tags: hot chocolate, drinking chocolate, warm drink, kids, kid-friendly, Christmas, winter, vegetarian, vegan
prep: 4
cook: 8
serves: 4
sizes: [2, 4, 6, 8]
serving: 1 mug
freezable: false
portable: false
sweetener: taste
ingredients:
  - 6 tbsp cocoa powder
  - 2 tsp arrowroot starch
  - 1 tsp ground cinnamon
  - ⅛ tsp sea salt
  - 5 tbsp maple syrup
  - 2 cups water
  - 1 ½ cups coconut milk
  - 1 tsp vanilla extract
steps:
  - In a cold saucepan, whisk the cocoa powder, arrowroot, salt and most of the cinnamon. Add the maple syrup and a splash [an eighth] of the water and work it to a smooth paste.
  - Gradually whisk in the rest of the water and the coconut milk.
  - Set over medium heat and whisk often for 6 to 8 minutes, until it thickens slightly and the first bubbles appear. Take it off before it boils, which would thin it again.
  - Add the vanilla and whisk briskly to raise a froth. Pour into mugs and dust with the remaining cinnamon.
keeping: Keeps 3 days in the fridge. Whisk as you reheat it.
