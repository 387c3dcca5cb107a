import { MADE_OF_MILK, MADE_OF_WHEAT } from "./madeFoods.js";
import { pairs, wordList } from "./wordList.js";

const PRODUCTS = [...MADE_OF_WHEAT, ...MADE_OF_MILK, ...wordList("bean, bran, groats, syrup")];

// So that "rice milk" is reported once, as a grain, and not as dairy too.
function withProducts(text) {
  const sources = wordList(text);
  return [...sources, ...pairs(sources, PRODUCTS)];
}

const GLUTEN_GRAINS = withProducts("wheat, barley, rye, spelt, malt");

const GLUTEN_FOODS = wordList(`
  gluten, wheatberry, wheatgerm, wholewheat, wholemeal, einkorn, emmer, farro, kamut, khorasan,
  durum, semolina, farina, bulgur, bulghur, bulgar, burghul, freekeh, triticale, atta, maida, bran,
  graham, seitan, malted, cream of wheat, tabbouleh, tabouli,
  orzo, macaroni, penne, rigatoni, fusilli, farfalle, rotini, ziti, tagliatelle, pappardelle,
  bucatini, orecchiette, capellini, ditalini, fregola, lasagna, lasagne, ravioli, tortellini,
  cannelloni, vermicelli, udon, ramen, soba, somen, spaetzle, spatzle, wonton, gyoza, pierogi,
  dumpling wrapper, egg roll, spring roll wrapper,
  sourdough, baguette, brioche, challah, ciabatta, focaccia, pumpernickel, bagel, croissant,
  crumpet, english muffin, dinner roll, pita, pitta, naan, chapati, roti, paratha, lavash, matzo,
  matzah, matzoh, crouton, crostini, breadstick, melba toast, rusk, saltine, pretzel, biscuit,
  biscotti, shortbread, gingerbread, gingersnap, ladyfinger, oreo, wafer, filo, phyllo, shortcrust,
  sub roll, hoagie roll, kaiser roll, crescent roll, pillsbury,
  pie shell, cake mix, pancake mix, stuffing mix, bisquick, sponge cake, tempura,
  on toast, with toast, over toast, of toast, french toast, on a roll,
  beer, ale, lager, stout, pilsner, worcestershire`);

const OTHER_GRAINS = [
  ...withProducts("rice, oat, millet, sorghum, teff, quinoa, buckwheat, amaranth"),
  ...wordList(`
    grain, multigrain, wholegrain, cereal, oatmeal, oatmilk, oatcake, groats, muesli, granola,
    kasha, kaniwa, canihua, fonio, job's tears, milo, jowar, bajra, ragi, basmati, arborio,
    carnaroli, risotto, congee, poha, mochi, mochiko, cream of rice, mirin, sake, shaoxing,
    amazake, koji`),
];

const CORN = [
  ...withProducts("corn, maize"),
  ...wordList(`
    sweetcorn, popcorn, cornstarch, cornflour, cornmeal, cornbread, cornflake, corncob, maizena,
    polenta, grits, hominy, masa, masarepa, arepa, arepa flour, pozole, posole, tamale, elote,
    tortilla chip, taco shell, tostada, nacho, baking powder, custard powder, xanthan,
    maltodextrin, modified food starch, white vinegar, distilled vinegar, red pepper corn,
    bell pepper corn`),
];

const SOY = [
  ...withProducts("soy, soya, soybean"),
  ...wordList(`
    soyabean, soymilk, tamari, shoyu, tofu, bean curd, beancurd, yuba, okara, kinako, tempeh,
    edamame, natto, miso, doenjang, gochujang, doubanjiang, douchi, hoisin, teriyaki, ponzu,
    kecap, ketjap, liquid aminos, textured vegetable protein, tvp, vegetable oil,
    vegetable shortening, crisco, margarine, miracle whip`),
];

const LEGUMES = [
  ...withProducts("peanut, chickpea, garbanzo, lentil, pea, bean, fava, lupin, mung"),
  ...wordList(`
    legume, groundnut, monkey nut, arachis, gram flour, besan, chana, hummus, houmous, hommus,
    falafel, aquafaba, dal, dhal, daal, dahl, urad, moong, masoor, toor, papadum, poppadom,
    cannellini, borlotti, flageolet, haricot, adzuki, azuki, aduki, frijoles, lupini, cowpea,
    sugar snap, sugar snap pea, mangetout, mange tout, petit pois, beansprout, butterbean, alfalfa,
    carob, mesquite flour, mesquite powder, guar`),
];

const REFINED_SUGARS = wordList(`
  sugar, sugared, sugarcane, demerara, turbinado, muscovado, sucanat, rapadura, panela, piloncillo,
  jaggery, cane juice, cane syrup, cane crystals, molasses, treacle, golden syrup, simple syrup,
  sugar syrup, invert syrup, glucose syrup, pancake syrup, sucrose, glucose, dextrose, fructose,
  maltose, sweetened, candied, crystallized ginger, crystallised ginger, glace cherry, maraschino,
  candy, marshmallow, toffee, butterscotch, caramel sauce, fondant, marzipan, grenadine, nutella,
  cola, chocolate chip, chocolate chunk, dark chocolate, white chocolate, semisweet chocolate,
  semi-sweet chocolate, bittersweet chocolate, instant pudding, jell-o, cool whip, jimmies,
  hundreds and thousands`);

// Every added sweetener but honey, maple syrup, coconut nectar or crystals, and stevia.
const OTHER_SWEETENERS = wordList(`
  sweetener, syrup, sugar substitute, sugar alcohol, agave, yacon, date sugar, date nectar,
  palm sugar, maple sugar, birch sugar, imitation maple syrup, imitation honey, monk fruit,
  monkfruit, luo han guo, lo han, lakanto, xylitol, erythritol, sorbitol, maltitol, mannitol,
  lactitol, isomalt, allulose, tagatose, trehalose, sucralose, aspartame, saccharin, saccharine,
  acesulfame, neotame, advantame, cyclamate, splenda, truvia, purevia, swerve, nutrasweet,
  canderel, sweet'n low, sweet n low`);

// All dairy but butter and ghee.
const DAIRY = wordList(`
  dairy, buttermilk, buttercream, half and half, creme, crema, creamer, smetana, labneh, skyr,
  quark, lassi, raita, tzatziki, khoya, malai, whey, casein, caseinate, lactose, dulce de leche,
  gelato, bechamel, alfredo, cheesecake, fromage, queso, parmesan, parmigiano, pecorino,
  grana padano, asiago, mozzarella, bocconcini, burrata, mascarpone, provolone, fontina, taleggio,
  gorgonzola, gruyere, emmental, emmentaler, comte, raclette, brie, camembert, roquefort, chevre,
  boursin, neufchatel, cheddar, stilton, colby, monterey jack, pepper jack, muenster, gouda, edam,
  havarti, jarlsberg, manchego, cotija, feta, halloumi, haloumi, paneer, velveeta`);

/** The phrases that the diet rules out, by kind. */
export const BANNED_FOODS = {
  gluten: [...GLUTEN_GRAINS, ...MADE_OF_WHEAT, ...GLUTEN_FOODS],
  grain: OTHER_GRAINS,
  corn: CORN,
  soy: SOY,
  legume: LEGUMES,
  "refined-sugar": REFINED_SUGARS,
  sweetener: OTHER_SWEETENERS,
  dairy: [...MADE_OF_MILK, ...DAIRY],
};
