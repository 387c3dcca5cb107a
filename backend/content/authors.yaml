- id: arrowroot-kitchen
  name: Arrowroot Kitchen
  tagline: Everyday food
  color: 6a9e2f
  signature: shakshuka
  introduction: >-
    The app's own collection of everyday home cooking, from shakshuka in the morning to poached
    pears at night. It also holds the basics that are hard to buy without sugar or soy, such as
    mayonnaise, ketchup and ranch dressing.

- id: weeknight-table
  name: Weeknight Table
  tagline: Fast dinners
  color: e4572e
  signature: garlic-butter-shrimp
  introduction: >-
    Dinner in half an hour or less, chopping included. Most of it comes from one hot skillet or
    sheet pan and gets its flavor fast, from garlic, citrus, chilies and fresh herbs.

- id: slow-hearth
  name: Slow Hearth
  tagline: Weekend pots
  color: a0592f
  signature: beef-and-root-stew
  introduction: >-
    Roasts, braises, bone broth and ferments: food that asks for more time than attention. Cheap
    cuts and organ meats are at home here, and most pots are better on the second day.

- id: small-forks
  name: Small Forks
  tagline: For children
  color: 3b8ad9
  signature: blueberry-pancakes
  introduction: >-
    Mild, familiar food for children, much of it made to be dipped, picked up or packed in a
    lunchbox. No recipe here calls for tree nuts or peanuts, since many schools ask for that. Some
    use coconut or seeds.

- id: gentle-plate
  name: Gentle Plate
  tagline: Low-FODMAP
  color: 2a9d8f
  signature: steamed-ginger-cod
  introduction: >-
    For households with a long list of foods to leave out. Every recipe is written without nuts or
    dairy and to be low in FODMAPs at one serving. Ginger, chives, scallion greens and citrus do
    the work of onion and garlic.

- id: honeycomb-bakehouse
  name: Honeycomb Bakehouse
  tagline: Cakes, cookies
  color: d99400
  signature: carrot-cake
  introduction: >-
    Cookies, cakes, pies and crackers built for almond, coconut and cassava flour, and sweetened
    with honey, maple syrup or coconut crystals. Several have no nuts. These flours do not stand in
    for one another, so use the one named and weigh it if you can.
