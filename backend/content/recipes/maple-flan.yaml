title: Maple Flan
author: arrowroot-kitchen
description: Cool, silky little flans that turn out under their own sauce of dark, boiled-down maple syrup. Make them the day before if you can.
courses: [dessert]
seasons: [spring, autumn]
tags: crème caramel, baked custard, caramel pudding, dinner party, make ahead, vegetarian
prep: 20
cook: 50
wait: 415
serves: 6
sizes: [3, 6, 12]
pansForEverySize: true
serving: 1 flan
freezable: false
portable: false
sweetener:
  maple syrup for the sauce: caramel
  maple syrup for the flans: body
ingredients:
  - ½ cup maple syrup, dark, for the sauce
  - 2 ¼ cups coconut milk
  - 5 tbsp maple syrup, for the flans
  - ¼ tsp sea salt
  - 4 large eggs
  - 2 large egg yolks
  - 2 tsp vanilla extract
steps:
  - Heat the oven to 325°F and bring a kettle to a boil. Stand 6-ounce ramekins, one per serving, on a dish towel in a roasting pan.
  - Boil the maple syrup for the sauce in a deep saucepan over medium heat, without stirring, for 5 to 7 minutes, until it reads 250°F or a drop in cold water sets to a firm ball. Take care, as it foams high and can burn you badly.
  - Divide the sauce among the ramekins at once and leave for 10 minutes to firm up. In the same pan, warm the coconut milk, the maple syrup for the flans and the salt until steaming.
  - Gently whisk the eggs, egg yolks and vanilla, then whisk in the hot coconut milk in a thin stream. Strain into the ramekins.
  - Pour hot water into the roasting pan to come halfway up their sides and cover loosely with foil. Bake for 35 to 40 minutes, until the centers quiver without rippling and read 175°F.
  - Lift them out of the water and cool for 45 minutes, then cover and chill for at least 6 hours.
  - Dip each ramekin in hot water, run a thin knife around the edge and turn it out onto a plate, letting the sauce run down.
keeping: Keeps 3 days in the fridge, covered, in the ramekins.
leftBehind: nothing
