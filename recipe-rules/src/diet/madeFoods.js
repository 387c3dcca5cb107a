// Words for what a food was made into. Alone they mean wheat or cow's milk; after the name of a
// source ("rice flour", "almond flour") they are as allowed as the source is.
import { wordList } from "./wordList.js";

export const MADE_OF_WHEAT = wordList(`
  flour, bread, breadcrumb, bread crumb, panko, flatbread, tortilla, flour tortilla, cracker,
  noodle, pasta, spaghetti, linguine, fettuccine, gnocchi, couscous, pastry, pie crust,
  pizza crust, pizza dough, bun`);

export const MADE_OF_MILK = wordList(`
  milk, cream, yogurt, yoghurt, yogourt, kefir, cheese, milk yogurt, milk yoghurt, milk kefir,
  cream cheese, ice cream, sour cream, whipped cream, whipping cream, condensed milk, ricotta`);
