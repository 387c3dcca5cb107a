title: Cut-Out Cookies
author: honeycomb-bakehouse
description: Crisp maple and vanilla cookies whose stars keep their points. The dough has no ~egg or nuts~, and can be rolled again and again without toughening.
courses: [dessert, snack]
seasons: [any]
tags: like sugar cookies, cutout cookies, Christmas cookies, shortbread, iced biscuits, decorating, baking, cooking with kids, holiday, party, kids, vegetarian
prep: 40
cook: 28
wait: 75
serves: 12
sizes: [6, 12, 24]
pansForEverySize: true
serving: 2 cookies
freezable: true
portable: true
sweetener: crumb
ingredients:
  - 10 tbsp butter, soft -> 9 tbsp palm shortening -> 9 tbsp refined coconut oil, soft but not melted -> 9 tbsp ghee, soft
  - ½ cup maple syrup, at room temperature
  - 2 tsp vanilla extract
  - ¼ tsp sea salt
  - 1 ½ cups cassava flour, spooned and leveled
  - 4 tbsp arrowroot starch
  - 4 tbsp coconut butter, for decorating
steps:
  - Beat the butter until creamy, then beat in the maple syrup a little at a time, with the vanilla and salt. It may look curdled, which does no harm.
  - Stir in the cassava flour and arrowroot and press into a smooth dough. If it crumbles, work in cold water a few drops at a time.
  - Roll it ¼ inch thick between sheets of parchment and chill, flat, for 30 minutes. Heat the oven to 350°F and line a baking sheet for every dozen cookies.
  - Stamp out shapes with 2½-inch cutters and lift them onto the sheets with a thin spatula, 1 inch apart. Roll the scraps again, chilling them if they turn soft.
  - Bake one sheet at a time for 12 to 15 minutes, until dry on top and just gold at the edges. Cool on the sheet for 30 minutes, as they break while warm.
  - Stand the coconut butter in a cup in hot water and stir until it runs. Spread or drizzle it over the cookies, and chill for 15 minutes to set.
keeping: Store for 1 week in a tin somewhere cool, with parchment between the layers, or 3 months in the freezer.
