// Lines in the house styles of recipe sites. They are model-written.
import { testKindsOfLine } from "./support/lines.js";

testKindsOfLine({
  "grams after a count of vegetables may be their total": [
    ["3 (360g) carrots", /'each' or 'in total'/],
    ["3 (120g each) carrots", "3 carrot, about 4 oz each"],
    ["5 (1kg in total) potatoes", "5 russet potato, about 7 oz each"],
    ["2 (400g) coconut milk", /two ways/],
    ["2(400g) crushed tomatoes", /two ways/],
    ["2 (400G) coconut milk", /two ways/],
    ["½ (400g) crushed tomatoes", "7 oz [200 g] crushed tomatoes"],
    ["2 (400g) cans crushed tomatoes", "1 ¾ lb [800 g] crushed tomatoes"],
  ],
  "a second measure has many forms": [
    ["2 (5 to 7 ounce) cod fillets", "2 cod fillet, 5 to 7 oz each"],
    ["½ cup lard 100g, soft", "½ cup [100 g] lard, soft"],
    ["1 pear (ca. 170 g)", "1 pear, about 6 oz each"],
    ["¼ cup (60g/ml) water", "¼ cup [60 g] water"],
    ["¾ cup 185 ml lime juice", "¾ cup [185 ml] lime juice"],
    ["125 ml ½ cup water", "½ cup [125 ml] water"],
    ["1 cup (1 stick) butter", /not the same amount/],
    ["3 dried shiitake mushrooms (60g rehydrated)", "3 dried shiitake mushroom"],
    ["500 ml crushed Roma tomatoes", /two ways/],

    ["1 cup 500 ml water", /not the same amount/],
    ["2 lb beets ((about 6 medium) cut in wedges)", "2 lb [900 g] beet, cut in wedges"],
    ["1/2 14oz. can crushed tomatoes", "7 oz [200 g] crushed tomatoes"],
  ],
  "an amount in words does not stay in the note": [
    ["4 tbsp butter (half of a stick)", "4 tbsp [60 g] butter"],
    ["1 cup lime juice (about the juice of 8 limes)", "1 cup [250 ml] lime juice"],
    ["2 tbsp grated ginger (about 2-inch piece)", "2 tbsp fresh ginger, grated"],
    ["2 oranges (one juiced, one sliced)", "2 orange, 1/2 of them juiced, 1/2 of them sliced"],
    ["3 chicken breasts (halved to make six cutlets)", "3 chicken breast, halved"],
  ],
  "a scrambled line gets a question": [
    ["1 ounce jar capers", /or another unit/],
    ["2 leaves bunch kale", /leaves or bunch/],
    ["¼ fresh coriander (cilantro) leaves", /or another unit/],
    ["Squeeze lime (½ a small lime)", /Start the line with its amount/],
    ["1 bell pepper (red and yellow each)", /whole recipe/],
  ],
  "a word in the note changes the food": [
    ["2 tbsp basil, Thai finely chopped", "2 tbsp Thai basil, Thai finely chopped"],
    ["1 tbsp red pepper flakes (gochugaru)", /Which is it/],
    ["1 cup coconut milk (light coconut milk is good too)", /'light'/],
    ["3 oz rehydrated porcini mushrooms", /dry, or once soaked/],
    ["¼ cup sesame seeds (both toasted and black sesame seeds)", /Which is it/],
    ["2 tbsp mustard seeds (half yellow and half brown)", /Which is it/],
    ["1 cup Merlot or Pinot Noir", /Which is it/],
    ["lard, black vinegar and micro basil, to serve", /Which is it|its own line/],
  ],
  "the question fits the line": [
    ["1 tsp salt (plus flaky salt to finish)", /Give each its own line/],
    ["1 tbsp fresh thyme (1 teaspoon dried)", /fresh thyme or 1 teaspoon dried/],
  ],
  "what the page left behind is dropped": [
    ["2 leeks, sliced ·", "2 leek, sliced"],
    ["2 leeks+, sliced", "2 leek, sliced"],
    ["2 leeks (see photos and video)", "2 leek"],
    ["2 leeks (washed well | https://example.com)", "2 leek, washed well"],
    ["3 green onions (scallions)", "3 scallion"],
    ["3 limes (juice of)", "3 lime, juiced"],
    ["1 pinch salt (a pinch to taste)", "sea salt, a pinch to taste"],
  ],
});
