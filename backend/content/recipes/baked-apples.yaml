title: Baked Apples
author: slow-hearth
description: An old way to use the oven while supper is eaten. The apples slump around their raisins, and their juices turn thick and sweet in the bottom of the dish.
courses: [dessert]
seasons: [autumn, winter]
tags: stuffed apples, roasted apples, baked fruit, pudding, old-fashioned, Sunday lunch, fall, comfort food, easy, kids, vegetarian
prep: 15
cook: 55
wait: 10
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
pansForEverySize: true
serving: 1 apple
freezable: false
portable: false
sweetener: glaze
ingredients:
  - 4 apples, large and firm
  - 4 tbsp raisins, chopped
  - 2 tbsp butter, soft -> 4 tsp olive oil, mild -> 2 tbsp coconut oil, soft -> 2 tbsp ghee, soft
  - 1 tsp ground cinnamon
  - 1 tsp orange zest
  - ⅛ tsp sea salt
  - 4 tbsp orange juice
  - ½ cup water
  - 2 tbsp maple syrup
steps:
  - Heat the oven to 350°F. Dig the cores out of the apples from above with a small spoon, leaving a floor in each. Run a knife tip around their waists, just through the skin, so that they swell without bursting.
  - Mix the raisins with the butter, cinnamon, orange zest and salt, and push this well down into the hollows.
  - Stand the apples in a dish that holds them snugly. Pour the orange juice and water around them and the maple syrup over them.
  - Cover and bake for 30 minutes. Uncover, baste, and bake for 20 to 30 minutes more, until wrinkled and soft to the heart. Some kinds take their time.
  - Leave for 10 minutes, then serve with the juices spooned over.
keeping: They will keep 4 days in the fridge. A cold one makes a fine breakfast.
