- id: milk
  name: milk
  aliases: [cow's milk, dairy milk]
  allergens: [milk]
  description: Any fat level works, though more fat gives a rounder drink.
  substituteIds: [oat-milk, soy-milk, almond-milk]

- id: whole-milk
  name: whole milk
  aliases: [full-fat milk, full-cream milk]
  parentId: milk
  allergens: [milk]
  description: Its fat makes the glossiest steamed foam and the fullest shakes.
  substituteIds: [milk, oat-milk, soy-milk]

- id: low-fat-milk
  name: low-fat milk
  aliases: [semi-skimmed milk, skim milk, skimmed milk, 2% milk]
  parentId: milk
  allergens: [milk]
  description: Foams up stiffer and drier than whole milk, which suits cold foam.
  substituteIds: [milk]

- id: plant-milk
  name: plant milk
  aliases: [non-dairy milk, dairy-free milk, plant-based milk]
  description: Any unsweetened dairy-free milk; check the carton, because allergens depend on its base.
  substituteIds: [milk]

- id: oat-milk
  name: oat milk
  aliases: [oat drink]
  parentId: plant-milk
  allergens: [gluten]
  description: Mildly sweet, and barista versions steam without splitting in coffee.
  substituteIds: [soy-milk, almond-milk, milk]

- id: almond-milk
  name: almond milk
  aliases: [almond drink]
  parentId: plant-milk
  allergens: [tree nuts]
  description: A thin, lightly nutty milk that lets fruit flavors lead.
  substituteIds: [cashew-milk, oat-milk, soy-milk, milk]

- id: soy-milk
  name: soy milk
  aliases: [soya milk]
  parentId: plant-milk
  allergens: [soy]
  description: The plant milk nearest to dairy in body, though very acidic coffee can curdle it.
  substituteIds: [oat-milk, almond-milk, milk]

- id: cashew-milk
  name: cashew milk
  parentId: plant-milk
  allergens: [tree nuts]
  description: Creamier and more neutral in taste than almond milk.
  substituteIds: [almond-milk, oat-milk, milk]

- id: heavy-cream
  name: heavy cream
  aliases: [double cream, whipping cream, heavy whipping cream, cream, fresh cream]
  allergens: [milk]
  description: With about 36 percent fat, it whips well and floats when lightly thickened.

- id: half-and-half
  name: half-and-half
  aliases: [single cream, light cream]
  allergens: [milk]
  description: Equal parts milk and cream, rich enough for coffee but too thin to whip.
  substituteIds: [heavy-cream]
  madeFromIds: [milk, heavy-cream]

- id: whipped-cream
  name: whipped cream
  aliases: [squirty cream]
  allergens: [milk]
  description: Whipped by hand, it lasts much longer on a hot drink than the aerosol kind.
  preparation: Whisk 120 ml cold heavy cream, with 5 g sugar if you like, until it holds soft peaks. Keeps for 1 day in the refrigerator.
  madeFromIds: [heavy-cream]
  gramsPerCup: 120

- id: sweetened-condensed-milk
  name: sweetened condensed milk
  aliases: [condensed milk]
  allergens: [milk]
  description: Thick, heavily sugared canned milk that sweetens and enriches at once.
  gramsPerCup: 306

- id: evaporated-milk
  name: evaporated milk
  allergens: [milk]
  description: Unsweetened canned milk with a faint caramel taste that stands up to strong tea.
  substituteIds: [half-and-half]

- id: milk-powder
  name: milk powder
  aliases: [powdered milk, dried milk]
  allergens: [milk]
  description: Adds dairy richness without adding water; the whole-milk kind tastes best.
  gramsPerCup: 128

- id: buttermilk
  name: buttermilk
  allergens: [milk]
  description: A thin, tangy cultured milk that needs a shake before pouring.
  substituteIds: [kefir]

- id: kefir
  name: kefir
  aliases: [milk kefir]
  allergens: [milk]
  description: Pourable fermented milk with a sharp taste and a slight prickle.
  substituteIds: [buttermilk, yogurt]

- id: kefir-grains
  name: kefir grains
  allergens: [milk]
  description: Rubbery, reusable clusters of culture that ferment milk at room temperature.
  gramsPerCup: 200

- id: yogurt
  name: yogurt
  aliases: [plain yogurt, natural yoghurt, yoghurt, dahi]
  allergens: [milk]
  description: Plain whole-milk yogurt gives the smoothest lassis and smoothies.
  substituteIds: [kefir, coconut-yogurt]
  gramsPerCup: 245

- id: greek-yogurt
  name: Greek yogurt
  aliases: [Greek yoghurt, strained yogurt]
  parentId: yogurt
  allergens: [milk]
  description: Strained until thick, so it adds body with little liquid.
  substituteIds: [skyr, yogurt]
  gramsPerCup: 260

- id: skyr
  name: skyr
  aliases: [Icelandic yogurt]
  parentId: yogurt
  allergens: [milk]
  description: A very thick, nearly fat-free Icelandic cultured milk with a clean sourness.
  substituteIds: [greek-yogurt]
  gramsPerCup: 250

- id: coconut-yogurt
  name: coconut yogurt
  allergens: [coconut]
  description: A dairy-free cultured base with a rich texture and a clear coconut taste.
  substituteIds: [yogurt]
  gramsPerCup: 240

- id: cultured-milk-drink
  name: cultured milk drink
  aliases: [Yakult]
  allergens: [milk]
  description: A sweet, citrusy fermented milk sold in very small bottles.

- id: cream-cheese
  name: cream cheese
  aliases: [soft cheese]
  allergens: [milk]
  description: Soften it to room temperature first, or it stays in flecks.
  substituteIds: [mascarpone]
  gramsPerCup: 232

- id: mascarpone
  name: mascarpone
  allergens: [milk]
  description: A buttery Italian cream cheese with almost no tang.
  substituteIds: [cream-cheese]
  gramsPerCup: 230

- id: cottage-cheese
  name: cottage cheese
  allergens: [milk]
  description: Its curds blend completely smooth and taste a little like cheesecake.
  substituteIds: [greek-yogurt]
  gramsPerCup: 225

- id: fresh-cheese
  name: fresh cheese
  aliases: [queso fresco, queso campesino]
  allergens: [milk]
  description: A mild, lightly salted white cheese that softens in hot chocolate without dissolving.
  gramsPerCup: 122

- id: bread-cheese
  name: bread cheese
  aliases: [leipäjuusto, juustoleipä]
  allergens: [milk]
  description: A squeaky Finnish baked cheese that soaks up coffee and holds its shape.
  gramsPerCup: 130

- id: butter
  name: butter
  aliases: [unsalted butter]
  allergens: [milk]
  description: Blend or whisk it into a hot drink, or it floats as a slick.
  gramsPerCup: 227

- id: egg
  name: egg
  aliases: [whole egg]
  allergens: [egg]
  description: Use pasteurized eggs for any drink in which they stay raw.
  gramsPerPiece: 50
  pieceNames: [egg, eggs]

- id: egg-white
  name: egg white
  allergens: [egg]
  description: One large white is about 30 ml and shakes into a dense, silky foam; buy it pasteurized, since it stays raw.
  substituteIds: [aquafaba]
  madeFromIds: [egg]
  gramsPerPiece: 30
  pieceNames: [egg white, egg whites]

- id: egg-yolk
  name: egg yolk
  allergens: [egg]
  description: Gives custard-like richness but scrambles if hot liquid is added too fast; use pasteurized eggs if it stays raw.
  madeFromIds: [egg]
  gramsPerPiece: 18
  pieceNames: [yolk, yolks]

- id: eggnog
  name: eggnog
  aliases: [egg nog]
  allergens: [milk, egg]
  description: The alcohol-free carton kind, already sweetened and spiced with nutmeg.
