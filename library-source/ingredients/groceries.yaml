- id: cocoa-powder
  name: cocoa powder
  aliases: [cocoa, unsweetened cocoa, cacao powder]
  hasCaffeine: true
  description: Stir it to a paste with a little hot liquid first to prevent lumps.
  gramsPerCup: 85

- id: dark-chocolate
  name: dark chocolate
  aliases:
    [bittersweet chocolate, semisweet chocolate, plain chocolate, chocolate, chocolate shavings]
  allergens: [milk, soy]
  hasCaffeine: true
  description: A bar of 60 to 70 percent cacao, finely chopped, melts smoothly into milk.
  substituteIds: [chocolate-chips]
  gramsPerCup: 170

- id: milk-chocolate
  name: milk chocolate
  allergens: [milk, soy]
  description: Sweet enough that a drink made with it seldom needs sugar.
  substituteIds: [dark-chocolate]
  gramsPerCup: 170

- id: white-chocolate
  name: white chocolate
  allergens: [milk, soy]
  description: Choose one made with cocoa butter and melt it gently, since it scorches easily.
  gramsPerCup: 170

- id: chocolate-chips
  name: chocolate chips
  aliases: [choc chips]
  allergens: [milk, soy]
  hasCaffeine: true
  description: Mini chips break down small enough in a blender to pass through a straw.
  substituteIds: [dark-chocolate]
  gramsPerCup: 170

- id: mexican-chocolate
  name: Mexican chocolate
  aliases: [chocolate de mesa]
  allergens: [soy]
  hasCaffeine: true
  description: Gritty tablets of cacao, sugar and cinnamon for whisking into hot milk; some include almonds.
  gramsPerPiece: 90
  pieceNames: [tablet, tablets]

- id: unsweetened-chocolate
  name: unsweetened chocolate
  aliases: [tablea, cocoa stick, cacao paste, baking chocolate]
  hasCaffeine: true
  description: Pure ground cacao, sold as bars, Philippine tablets or Caribbean sticks.
  gramsPerCup: 132

- id: cacao-nibs
  name: cacao nibs
  aliases: [cocoa nibs]
  hasCaffeine: true
  description: Crunchy, bitter pieces of roasted cacao bean.
  gramsPerCup: 120

- id: chocolate-hazelnut-spread
  name: chocolate hazelnut spread
  aliases: [Nutella]
  allergens: [milk, tree nuts, soy]
  description: Blend it with the milk first, because it hardens against ice cream.
  gramsPerCup: 296

- id: malted-milk-powder
  name: malted milk powder
  aliases: [malt powder, Horlicks]
  allergens: [milk, gluten]
  description: Dried barley malt, wheat and milk, the toasty flavor that makes a shake a malt.
  gramsPerCup: 140

- id: chocolate-malt-powder
  name: chocolate malt powder
  aliases: [Milo, Ovaltine]
  allergens: [milk, gluten, soy]
  description: A sweet cocoa and barley drink mix that stays crunchy when heaped on top.
  gramsPerCup: 125

- id: protein-powder
  name: protein powder
  aliases: [whey protein, whey powder]
  allergens: [milk, soy]
  description: Whey foams heavily, so add it for the last few seconds of blending.
  substituteIds: [plant-protein-powder]
  gramsPerPiece: 30
  pieceNames: [scoop, scoops]

- id: vanilla-protein-powder
  name: vanilla protein powder
  parentId: protein-powder
  allergens: [milk, soy]
  description: Usually sweetened already, so taste before adding honey or dates.
  substituteIds: [protein-powder, plant-protein-powder]
  gramsPerPiece: 30
  pieceNames: [scoop, scoops]

- id: chocolate-protein-powder
  name: chocolate protein powder
  allergens: [milk, soy]
  description: Cocoa-flavored whey that pairs with banana, cherry and coffee.
  substituteIds: [protein-powder, plant-protein-powder]
  gramsPerPiece: 30
  pieceNames: [scoop, scoops]

- id: plant-protein-powder
  name: plant protein powder
  aliases: [pea protein, vegan protein powder]
  description: Absorbs more liquid than whey, and blends may include soy or nuts.
  gramsPerPiece: 30
  pieceNames: [scoop, scoops]

- id: peanut-butter
  name: peanut butter
  allergens: [peanuts]
  description: The smooth kind blends evenly; stir any separated oil back in first.
  substituteIds: [almond-butter]
  gramsPerCup: 258

- id: almond-butter
  name: almond butter
  allergens: [tree nuts]
  description: Milder than peanut butter, so it leaves room for fruit.
  substituteIds: [peanut-butter]
  gramsPerCup: 250

- id: tahini
  name: tahini
  aliases: [sesame paste]
  allergens: [sesame]
  description: Pourable sesame paste with a slight bitterness that balances dates and honey.
  gramsPerCup: 240

- id: halva
  name: halva
  aliases: [halvah]
  allergens: [sesame]
  description: A flaky sesame confection that crumbles over or into a shake; many kinds include nuts.
  gramsPerCup: 200

- id: almonds
  name: almonds
  aliases: [sliced almonds, flaked almonds, blanched almonds]
  allergens: [tree nuts]
  description: Soak them in hot water and slip off the skins for a white, smooth blend.
  substituteIds: [cashews]
  gramsPerCup: 143

- id: cashews
  name: cashews
  aliases: [cashew nuts]
  allergens: [tree nuts]
  description: Soaked raw cashews blend into a cream that needs no straining.
  substituteIds: [almonds]
  gramsPerCup: 137

- id: walnuts
  name: walnuts
  allergens: [tree nuts]
  description: Toasting tempers the tannic edge of their skins.
  substituteIds: [pecans]
  gramsPerCup: 117

- id: pecans
  name: pecans
  allergens: [tree nuts]
  description: Sweet, buttery nuts soft enough for any blender.
  substituteIds: [walnuts]
  gramsPerCup: 109

- id: pistachios
  name: pistachios
  allergens: [tree nuts]
  description: Use shelled, unsalted kernels, slivered when they are a garnish.
  substituteIds: [almonds]
  gramsPerCup: 123

- id: hazelnuts
  name: hazelnuts
  aliases: [filberts]
  allergens: [tree nuts]
  description: Roast them and rub off the bitter skins in a towel.
  gramsPerCup: 135

- id: pine-nuts
  name: pine nuts
  aliases: [pine kernels]
  allergens: [tree nuts]
  description: Soft, resinous kernels that float on Tunisian tea and jallab.
  substituteIds: [almonds]
  gramsPerCup: 135

- id: peanuts
  name: peanuts
  aliases: [groundnuts]
  allergens: [peanuts]
  description: Choose roasted, unsalted nuts for grinding or sprinkling.
  gramsPerCup: 146

- id: tiger-nuts
  name: tiger nuts
  aliases: [chufa]
  description: Small sweet tubers, not true nuts, that need a long soak before blending.
  gramsPerCup: 150

- id: chia-seeds
  name: chia seeds
  aliases: [chia]
  description: They swell into a gel in about ten minutes and should be soaked before drinking.
  substituteIds: [ground-flaxseed, basil-seeds]
  gramsPerCup: 170

- id: basil-seeds
  name: basil seeds
  aliases: [sabja, tukmaria]
  description: Black seeds that grow a slippery coat in water; soak them fully, since half-swollen seeds can cause choking.
  substituteIds: [chia-seeds]
  gramsPerCup: 170

- id: flaxseed
  name: flaxseed
  aliases: [linseed, flax seeds]
  description: Whole seeds release a silky gel when simmered or soaked.
  gramsPerCup: 168

- id: ground-flaxseed
  name: ground flaxseed
  aliases: [flax meal, ground linseed]
  description: A nutty thickener that turns rancid unless it is kept cold.
  substituteIds: [chia-seeds]
  madeFromIds: [flaxseed]
  gramsPerCup: 112

- id: hemp-seeds
  name: hemp seeds
  aliases: [hemp hearts]
  description: Soft, shelled seeds that blend creamy without soaking.
  gramsPerCup: 160

- id: pumpkin-seeds
  name: pumpkin seeds
  aliases: [pepitas]
  description: Hulled green kernels that can replace melon seeds in ground nut pastes.
  gramsPerCup: 130

- id: sesame-seeds
  name: sesame seeds
  aliases: [sesame]
  allergens: [sesame]
  description: Toast them until golden before grinding.
  gramsPerCup: 144

- id: black-sesame-seeds
  name: black sesame seeds
  aliases: [black sesame]
  parentId: sesame-seeds
  allergens: [sesame]
  description: More bitter and earthy than white sesame, they turn milk slate gray.
  gramsPerCup: 144

- id: poppy-seeds
  name: poppy seeds
  aliases: [khus khus]
  description: 'Buy washed culinary seeds: white for thandai and blue for crunch.'
  gramsPerCup: 140

- id: rolled-oats
  name: rolled oats
  aliases: [oats, porridge oats, oatmeal, old-fashioned oats]
  allergens: [gluten]
  description: Grind them in the dry blender first for a smoother drink.
  gramsPerCup: 90

- id: granola
  name: granola
  allergens: [gluten, tree nuts]
  description: Add it at the very end so that it keeps its crunch.
  gramsPerCup: 115

- id: rice
  name: rice
  aliases: [white rice, long-grain rice]
  description: Plain white rice is soaked for horchata or cooked soft for thicker drinks.
  gramsPerCup: 185

- id: rice-koji
  name: rice koji
  aliases: [koji]
  description: Cultured rice whose enzymes turn starch sweet at about 60°C (140°F).
  gramsPerCup: 170

- id: pearl-barley
  name: pearl barley
  aliases: [barley]
  allergens: [gluten]
  description: Simmering it gives water a silky body and a mild cereal taste.
  gramsPerCup: 200

- id: wheat-berries
  name: wheat berries
  aliases: [mote de trigo, husked wheat]
  allergens: [gluten]
  description: Whole grains boiled until plump and eaten from the glass with a spoon.
  gramsPerCup: 180

- id: puffed-wheat
  name: puffed wheat
  aliases: [puffed wheat cereal]
  allergens: [gluten]
  description: An airy cereal that dissolves into milk with a toasted flavor.
  gramsPerCup: 15

- id: cornflakes
  name: cornflakes
  aliases: [corn flakes]
  allergens: [gluten]
  description: Toast them briefly before steeping for a stronger cereal milk.
  gramsPerCup: 28

- id: purple-corn
  name: purple corn
  aliases: [maíz morado]
  description: Dried Andean corn that is boiled, cob and all, for its inky color.
  gramsPerPiece: 100
  pieceNames: [ear, ears]

- id: purple-corn-flour
  name: purple corn flour
  aliases: [api flour]
  description: Finely ground purple corn that cooks into a thick violet drink.
  gramsPerCup: 120

- id: masa-harina
  name: masa harina
  aliases: [corn masa flour]
  description: Lime-treated corn flour that thickens atole and tastes of fresh tortillas.
  gramsPerCup: 115

- id: cornmeal
  name: cornmeal
  aliases: [maize meal]
  description: Use a fine grind and toast it in a dry pan until it smells of popcorn.
  gramsPerCup: 140

- id: cornstarch
  name: cornstarch
  aliases: [cornflour, corn starch]
  description: Mix it with cold liquid first, then simmer to thicken.
  gramsPerCup: 128

- id: sattu
  name: sattu
  aliases: [roasted gram flour]
  description: Roasted chickpea flour that needs no cooking; some blends include barley.
  gramsPerCup: 120

- id: ragi-flour
  name: ragi flour
  aliases: [finger millet flour]
  description: An earthy, reddish millet flour that is cooked before it is drunk.
  gramsPerCup: 130

- id: kinako
  name: kinako
  aliases: [roasted soybean flour]
  allergens: [soy]
  description: A golden Japanese flour that tastes much like roasted peanuts.
  gramsPerCup: 90

- id: misutgaru
  name: misutgaru
  aliases: [misugaru, roasted grain powder]
  allergens: [gluten, soy, sesame]
  description: A Korean blend of roasted grains and beans, ready to shake with milk.
  gramsPerCup: 110

- id: coconut-milk
  name: coconut milk
  aliases: [canned coconut milk, tinned coconut milk]
  allergens: [coconut]
  description: The full-fat canned kind, shaken well, rather than the thin drink in cartons.
  substituteIds: [coconut-cream]

- id: coconut-cream
  name: coconut cream
  allergens: [coconut]
  description: Thick and unsweetened, unlike the syrupy cream of coconut.
  substituteIds: [coconut-milk]

- id: cream-of-coconut
  name: cream of coconut
  aliases: [Coco López, sweetened coconut cream]
  allergens: [coconut]
  description: Heavily sweetened coconut for coladas, easiest to pour when the can is warmed.
  preparation: Warm 400 ml full-fat coconut milk with 350 g sugar until dissolved. Keeps for 1 week refrigerated; shake before use.
  madeFromIds: [coconut-milk, sugar]

- id: shredded-coconut
  name: shredded coconut
  aliases: [desiccated coconut, coconut flakes, toasted coconut]
  allergens: [coconut]
  description: Use the unsweetened kind, and watch it closely while it toasts.
  gramsPerCup: 85

- id: coconut-oil
  name: coconut oil
  allergens: [coconut]
  description: Solid when cool, so it belongs only in hot drinks.
  gramsPerCup: 218

- id: coconut-jelly
  name: coconut jelly
  aliases: [nata de coco]
  allergens: [coconut]
  description: Chewy, translucent cubes sold in light syrup, and a choking hazard for young children.
  gramsPerCup: 200

- id: tapioca-pearls
  name: tapioca pearls
  aliases: [boba, boba pearls]
  description: Cook them just before serving, and keep them from young children, who can choke on them.
  gramsPerCup: 150

- id: popping-boba
  name: popping boba
  aliases: [bursting boba]
  description: Thin-skinned spheres of juice that need no cooking; young children can choke on them.
  substituteIds: [coconut-jelly]
  gramsPerCup: 200

- id: sago
  name: sago
  aliases: [small tapioca pearls, sabudana]
  description: Tiny starch pearls that are done when only a pinpoint of white remains.
  gramsPerCup: 150

- id: grass-jelly
  name: grass jelly
  aliases: [cincau]
  description: A black, faintly bitter herbal jelly sold in cans.
  gramsPerCup: 220

- id: cendol
  name: cendol
  aliases: [pandan jelly]
  description: Soft green rice-flour strands, sold chilled in Southeast Asian groceries.
  gramsPerCup: 200

- id: falooda-sev
  name: falooda sev
  aliases: [falooda noodles, cornstarch vermicelli]
  description: Thin starch noodles that are boiled and then held in ice water; some brands are made of wheat.
  gramsPerCup: 100

- id: gelatin
  name: gelatin
  aliases: [gelatine, unflavored gelatin]
  description: An animal-derived setting agent to soften in cold water before heating.
  gramsPerCup: 150

- id: flavored-gelatin
  name: flavored gelatin
  aliases: [Jell-O, jelly crystals]
  description: Sweetened, fruit-flavored powder that dissolves in boiling water.
  gramsPerPiece: 85
  pieceNames: [box, boxes]

- id: agar
  name: agar
  aliases: [agar-agar, gulaman]
  description: A seaweed setting agent that must boil and then firms at room temperature.
  gramsPerCup: 80

- id: custard-pudding
  name: custard pudding
  aliases: [egg pudding, flan, crème caramel]
  allergens: [milk, egg]
  description: A soft, chilled custard that breaks up through a wide straw.
  gramsPerPiece: 100
  pieceNames: [pudding, puddings]

- id: sweet-red-beans
  name: sweet red beans
  aliases: [sweetened adzuki beans, red bean paste, anko]
  description: Adzuki beans cooked in sugar and sold in cans, whole or mashed.
  gramsPerCup: 290

- id: mung-beans
  name: mung beans
  aliases: [green gram]
  description: Small green beans that are boiled until they split before blending.
  gramsPerCup: 207

- id: dried-soybeans
  name: dried soybeans
  aliases: [soybeans, soya beans]
  allergens: [soy]
  description: Hard yellow beans that need a long soak and must be boiled before they are safe to eat.
  gramsPerCup: 186

- id: white-beans
  name: white beans
  aliases: [cannellini beans]
  description: Canned and well rinsed, they thicken a smoothie with little taste.
  gramsPerCup: 180

- id: aquafaba
  name: aquafaba
  aliases: [chickpea water]
  description: The liquid from canned chickpeas, which shakes into a foam much as egg white does.
  substituteIds: [egg-white]

- id: silken-tofu
  name: silken tofu
  aliases: [soft tofu, tofu]
  allergens: [soy]
  description: Blends to the texture of yogurt without any sourness.
  gramsPerCup: 250

- id: ube-halaya
  name: ube halaya
  aliases: [ube jam, purple yam jam, ube]
  allergens: [milk, coconut]
  description: A Philippine purple yam spread with a vanilla and chestnut taste.
  gramsPerCup: 290

- id: pumpkin-puree
  name: pumpkin purée
  aliases: [canned pumpkin, pumpkin]
  description: Buy plain canned pumpkin rather than sweetened pie filling.
  gramsPerCup: 245

- id: applesauce
  name: applesauce
  aliases: [apple sauce, apple purée]
  description: The unsweetened jarred kind gives a cooked-apple flavor with no peel.
  gramsPerCup: 245

- id: canned-peaches
  name: canned peaches
  aliases: [tinned peaches]
  description: Soft, evenly sweet fruit whose syrup can sweeten the drink too.
  substituteIds: [peach]
  gramsPerCup: 220

- id: dates
  name: dates
  aliases: [Medjool dates]
  description: Pit them, and soak any firm ones in hot water before blending.
  gramsPerPiece: 22
  pieceNames: [date, dates]

- id: raisins
  name: raisins
  aliases: [sultanas, golden raisins]
  allergens: [sulfites]
  description: They plump in warm liquid and add a caramel sweetness.
  gramsPerCup: 150

- id: prunes
  name: prunes
  aliases: [dried plums]
  description: Even pitted ones can hide a fragment of stone, so check before blending.
  gramsPerPiece: 9
  pieceNames: [prune, prunes]

- id: dried-apricots
  name: dried apricots
  allergens: [sulfites]
  description: Tarter and more concentrated than the fresh fruit, and soft after a long soak.
  gramsPerCup: 130

- id: apricot-leather
  name: apricot leather
  aliases: [qamar al-din, apricot paste]
  allergens: [sulfites]
  description: Sheets of dried apricot pulp that are torn up and soaked into a nectar.
  substituteIds: [dried-apricots]
  gramsPerCup: 200

- id: dried-peaches
  name: dried peaches
  aliases: [huesillos]
  allergens: [sulfites]
  description: Whole or halved, they swell to twice their size when soaked and simmered.
  substituteIds: [dried-apricots]
  gramsPerCup: 160

- id: dried-apples
  name: dried apples
  aliases: [dried apple rings]
  allergens: [sulfites]
  description: Leathery slices that give a simmered drink a mellow, honeyed taste.
  gramsPerCup: 86

- id: dried-pears
  name: dried pears
  allergens: [sulfites]
  description: The smoke-dried Eastern European kind gives uzvar its campfire note.
  substituteIds: [dried-apples]
  gramsPerCup: 180

- id: dried-persimmons
  name: dried persimmons
  aliases: [gotgam]
  description: Chewy whole fruit whose white bloom is its own sugar.
  gramsPerPiece: 35
  pieceNames: [dried persimmon, dried persimmons]

- id: jujubes
  name: jujubes
  aliases: [red dates, Chinese dates, daechu]
  description: Slit these dried red fruits so that their apple-like sweetness can steep out.
  gramsPerPiece: 4
  pieceNames: [jujube, jujubes]

- id: goji-berries
  name: goji berries
  aliases: [wolfberries]
  description: Small dried berries that soften in tea and taste mildly sweet and savory.
  gramsPerCup: 95

- id: dried-longan
  name: dried longan
  aliases: [longan]
  description: Amber dried fruit with a smoky, honeyed sweetness.
  gramsPerCup: 130

- id: dried-hawthorn
  name: dried hawthorn
  aliases: [hawthorn berries, shan zha]
  description: Tart, red-rimmed slices of a small apple-like fruit, sold in Chinese groceries.
  gramsPerCup: 75

- id: smoked-plums
  name: smoked plums
  aliases: [wumei]
  description: Black, smoke-dried sour plums sold in Chinese groceries.
  gramsPerPiece: 4
  pieceNames: [plum, plums]

- id: salted-dried-plums
  name: salted dried plums
  aliases: [asam boi, li hing mui]
  description: Intensely salty and sour, they season a drink gradually as they soak.
  gramsPerPiece: 3
  pieceNames: [plum, plums]

- id: dried-kokum
  name: dried kokum
  aliases: [kokum]
  description: The sour, purple-black rind of a mangosteen relative from India's west coast.
  gramsPerCup: 100

- id: tamarind-paste
  name: tamarind paste
  aliases: [tamarind, tamarind pulp]
  description: Sour brown fruit pulp; use half as much if yours is a black concentrate.
  gramsPerCup: 250

- id: baobab-powder
  name: baobab powder
  aliases: [baobab]
  description: Naturally dry fruit pulp with a sherbet-like tang.
  gramsPerCup: 100

- id: spirulina
  name: spirulina
  aliases: [green spirulina]
  description: A dark green algae powder whose marine taste needs strong fruit.
  gramsPerCup: 112

- id: blue-spirulina
  name: blue spirulina
  aliases: [phycocyanin]
  description: A nearly tasteless blue pigment extracted from spirulina.
  gramsPerCup: 112

- id: moringa-powder
  name: moringa powder
  aliases: [moringa]
  description: A ground leaf that tastes like peppery spinach.
  gramsPerCup: 100

- id: sea-moss-gel
  name: sea moss gel
  aliases: [sea moss, Irish moss]
  description: A nearly flavorless seaweed gel, sold in jars, that thickens Caribbean milk drinks.
  gramsPerCup: 240

- id: maraschino-cherries
  name: maraschino cherries
  aliases: [cocktail cherries, amarena cherries]
  allergens: [sulfites]
  description: Dark ones suit stirred cocktails, and bright red ones suit sodas and shakes.
  gramsPerPiece: 5
  pieceNames: [cherry, cherries]

- id: green-olives
  name: green olives
  aliases: [olives, cocktail olives]
  description: Choose firm olives packed in brine, as oil leaves a film on the drink.
  gramsPerPiece: 4
  pieceNames: [olive, olives]

- id: olive-brine
  name: olive brine
  aliases: [olive juice]
  description: The salty liquid from the olive jar, to be kept refrigerated.
  madeFromIds: [green-olives]

- id: cocktail-onions
  name: cocktail onions
  aliases: [pickled pearl onions, silverskin onions]
  allergens: [sulfites]
  description: Small pickled onions that turn a Martini into a Gibson.

- id: dill-pickles
  name: dill pickles
  aliases: [pickles, gherkins]
  description: A crunchy, sour garnish for tomato drinks.
  gramsPerPiece: 35
  pieceNames: [pickle, pickles]

- id: pickle-brine
  name: pickle brine
  aliases: [pickle juice]
  allergens: [mustard]
  description: Use the liquid from dill pickles rather than sweet ones.
  madeFromIds: [dill-pickles]

- id: preserved-lemon
  name: preserved lemon
  aliases: [salted lemon]
  description: Salt-cured lemon with a soft, mellow rind; rinse it before use.
  gramsPerPiece: 60
  pieceNames: [preserved lemon, preserved lemons]

- id: salted-lime
  name: salted lime
  aliases: [preserved lime]
  description: Whole limes aged in brine, sold in Vietnamese groceries as chanh muối.
  substituteIds: [preserved-lemon]
  gramsPerPiece: 35
  pieceNames: [salted lime, salted limes]

- id: orange-marmalade
  name: orange marmalade
  aliases: [marmalade]
  description: Fine-cut Seville marmalade dissolves fastest and adds a bitter edge.
  gramsPerCup: 320

- id: strawberry-jam
  name: strawberry jam
  aliases: [strawberry jelly, strawberry preserves]
  description: Gives a cooked-berry sweetness that fresh fruit does not.
  substituteIds: [raspberry-jam]
  gramsPerCup: 320

- id: raspberry-jam
  name: raspberry jam
  aliases: [raspberry preserves]
  description: Tart enough to stir into black tea or ripple through a shake.
  substituteIds: [strawberry-jam]
  gramsPerCup: 320

- id: lingonberry-jam
  name: lingonberry jam
  aliases: [lingonberry preserves]
  description: A loose, sharp Nordic preserve much like cranberry sauce.
  gramsPerCup: 320

- id: yuja-marmalade
  name: yuja marmalade
  aliases: [yuja-cheong, citron tea, yuzu marmalade]
  description: Sliced yuzu preserved in sugar or honey, sold in large jars in Korean groceries.
  gramsPerCup: 320

- id: lemon-curd
  name: lemon curd
  allergens: [egg, milk]
  description: A buttery spread that adds lemon to dairy without curdling it.
  gramsPerCup: 300

- id: cookie-butter
  name: cookie butter
  aliases: [Biscoff spread, speculoos spread]
  allergens: [gluten, soy]
  description: A spread of ground caramel and cinnamon cookies.
  gramsPerCup: 250

- id: speculoos-cookies
  name: speculoos cookies
  aliases: [Biscoff cookies]
  allergens: [gluten, soy]
  description: Crisp spiced cookies that crush into fine crumbs.
  substituteIds: [graham-crackers]
  gramsPerPiece: 8
  pieceNames: [cookie, cookies]

- id: chocolate-sandwich-cookies
  name: chocolate sandwich cookies
  aliases: [Oreos, Oreo cookies]
  allergens: [gluten, soy]
  description: Pulse them in last to keep some pieces crunchy.
  gramsPerPiece: 11
  pieceNames: [cookie, cookies]

- id: graham-crackers
  name: graham crackers
  aliases: [digestive biscuits]
  allergens: [gluten, soy]
  description: Their crumbs supply the crust flavor in pie-inspired drinks.
  substituteIds: [speculoos-cookies]
  gramsPerPiece: 14
  pieceNames: [cracker, crackers]

- id: ladyfingers
  name: ladyfingers
  aliases: [savoiardi, sponge fingers]
  allergens: [gluten, egg]
  description: Dry sponge cookies that soak up coffee in a second or two.
  gramsPerPiece: 10
  pieceNames: [ladyfinger, ladyfingers]

- id: brownie
  name: brownie
  allergens: [gluten, egg, milk, soy]
  description: A fudgy one stays in chewy pieces, while a cakey one dissolves.
  gramsPerPiece: 55
  pieceNames: [brownie, brownies]

- id: vanilla-cake
  name: vanilla cake
  aliases: [sponge cake, pound cake]
  allergens: [gluten, egg, milk]
  description: Baked cake gives a shake the flavor of batter without raw flour.
  gramsPerPiece: 50
  pieceNames: [slice, slices]

- id: red-velvet-cake
  name: red velvet cake
  allergens: [gluten, egg, milk]
  description: A mild cocoa cake whose cream cheese frosting can go in the blender too.
  gramsPerPiece: 80
  pieceNames: [slice, slices]

- id: edible-cookie-dough
  name: edible cookie dough
  aliases: [cookie dough]
  allergens: [gluten, egg, milk, soy]
  description: Buy dough labeled safe to eat raw, made with heat-treated flour.
  gramsPerCup: 240

- id: peanut-butter-cups
  name: peanut butter cups
  aliases: [Reese's cups]
  allergens: [peanuts, milk, soy]
  description: Freeze them first so that they chop instead of smearing.
  gramsPerPiece: 21
  pieceNames: [piece, pieces]

- id: malted-milk-balls
  name: malted milk balls
  aliases: [Maltesers, Whoppers]
  allergens: [milk, gluten, soy]
  description: Their crisp centers soften quickly, so crush them just before serving.
  gramsPerCup: 100

- id: honeycomb-toffee
  name: honeycomb toffee
  aliases: [hokey pokey, cinder toffee, sponge candy]
  description: A brittle, airy caramel that turns sticky unless it is stored airtight.
  gramsPerCup: 60

- id: marshmallows
  name: marshmallows
  aliases: [mini marshmallows]
  description: They melt into a foam on hot drinks, and most contain gelatin.
  gramsPerCup: 50

- id: meringues
  name: meringues
  aliases: [meringue cookies, meringue nests]
  allergens: [egg]
  description: Crumble them on at the end, since they dissolve in liquid.
  gramsPerPiece: 12
  pieceNames: [meringue, meringues]

- id: candy-cane
  name: candy cane
  aliases: [peppermint candy]
  description: Crush it for a rim or leave it whole as a stirrer that slowly melts.
  gramsPerPiece: 14
  pieceNames: [candy cane, candy canes]

- id: sprinkles
  name: sprinkles
  aliases: [hundreds and thousands, rainbow sprinkles]
  allergens: [soy]
  description: Their colors bleed within minutes, so add them last.
  gramsPerCup: 190

- id: food-coloring
  name: food coloring
  aliases: [food colouring]
  description: Add it a drop at a time, as gel kinds are much stronger than liquid ones.

- id: bacon
  name: bacon
  aliases: [streaky bacon]
  description: Cook it until brittle and drain it well before it meets anything cold.
  gramsPerPiece: 8
  pieceNames: [cooked slice, cooked slices]

- id: apple-cider-vinegar
  name: apple cider vinegar
  aliases: [cider vinegar, ACV]
  description: A fruity vinegar for shrubs and switchel that should always be diluted.

- id: balsamic-vinegar
  name: balsamic vinegar
  aliases: [balsamic]
  allergens: [sulfites]
  description: Dark and sweet, it deepens berries when used with a lighter vinegar.

- id: white-wine-vinegar
  name: white wine vinegar
  aliases: [wine vinegar]
  allergens: [sulfites]
  description: Clean and sharp, it leaves a syrup's color unchanged.
  substituteIds: [apple-cider-vinegar, rice-vinegar]

- id: rice-vinegar
  name: rice vinegar
  description: The gentlest vinegar; avoid the salted kind seasoned for sushi.
  substituteIds: [apple-cider-vinegar]

- id: hot-sauce
  name: hot sauce
  aliases: [Tabasco, hot pepper sauce]
  description: A thin, vinegar-based sauce disperses best in a cold drink.

- id: worcestershire-sauce
  name: Worcestershire sauce
  aliases: [Worcester sauce]
  allergens: [fish, gluten]
  description: A savory blend of vinegar, tamarind and anchovy, used by the dash.

- id: soy-sauce
  name: soy sauce
  aliases: [soya sauce]
  allergens: [soy, gluten]
  description: A few drops add salt and savory depth to a michelada or broth.

- id: prepared-horseradish
  name: prepared horseradish
  aliases: [horseradish]
  allergens: [sulfites]
  description: The grated root in vinegar, not the creamy sauce.
  gramsPerCup: 240

- id: chamoy
  name: chamoy
  aliases: [chamoy sauce]
  description: A salty, sour and spicy Mexican sauce made from pickled fruit.

- id: white-miso
  name: white miso
  aliases: [miso, miso paste]
  allergens: [soy, gluten]
  description: A mild fermented soybean paste that loses its aroma if boiled.
  gramsPerCup: 275

- id: kombu
  name: kombu
  aliases: [dried kelp]
  description: Dried seaweed that gives a savory broth and should come out before the boil.
  gramsPerPiece: 6
  pieceNames: [palm-size piece, palm-size pieces]

- id: dried-shiitake-mushrooms
  name: dried shiitake mushrooms
  aliases: [dried mushrooms, shiitake]
  description: Drying concentrates their flavor, so they make a far richer broth than fresh ones.
  gramsPerPiece: 4
  pieceNames: [mushroom, mushrooms]

- id: beef-broth
  name: beef broth
  aliases: [beef stock, beef consommé]
  allergens: [celery]
  description: Choose a clear, fat-free broth for drinks served cold; canned consommé often includes wheat and soy.

- id: chicken-bone-broth
  name: chicken bone broth
  aliases: [bone broth, chicken stock, chicken broth]
  allergens: [celery]
  description: An unsalted one lets you season the cup to taste.

- id: baking-soda
  name: baking soda
  aliases: [bicarbonate of soda, bicarb]
  description: An alkali that fizzes with citrus and turns long-boiled green tea red.

- id: citric-acid
  name: citric acid
  aliases: [sour salt]
  description: Sour crystals that sharpen a syrup without adding liquid.

- id: olive-oil
  name: olive oil
  aliases: [extra-virgin olive oil]
  description: A spoonful rounds out a savory blended drink.
