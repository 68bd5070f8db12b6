- id: sugar
  name: sugar
  aliases: [white sugar, granulated sugar, cane sugar]
  description: Sweetens without adding flavor, but dissolves slowly in anything cold.
  substituteIds: [demerara-sugar]
  gramsPerCup: 200

- id: superfine-sugar
  name: superfine sugar
  aliases: [caster sugar, castor sugar]
  parentId: sugar
  description: Crystals small enough to dissolve in a shaker or in cold citrus juice.
  substituteIds: [sugar]
  gramsPerCup: 200

- id: sugar-cube
  name: sugar cube
  aliases: [sugar lump]
  parentId: sugar
  description: About a teaspoon of sugar in a form that soaks up bitters.
  substituteIds: [sugar]
  gramsPerPiece: 4
  pieceNames: [cube, cubes]

- id: powdered-sugar
  name: powdered sugar
  aliases: [icing sugar, confectioners' sugar]
  description: Dissolves instantly, though its starch can cloud a clear drink.
  substituteIds: [superfine-sugar, sugar]
  gramsPerCup: 120

- id: brown-sugar
  name: brown sugar
  aliases: [light brown sugar, soft brown sugar]
  description: Moist with molasses, which adds a light toffee note.
  substituteIds: [demerara-sugar, panela]
  gramsPerCup: 213

- id: dark-brown-sugar
  name: dark brown sugar
  aliases: [muscovado, black sugar, kokuto]
  parentId: brown-sugar
  description: Its deep, almost smoky molasses flavor defines brown sugar boba.
  substituteIds: [brown-sugar]
  gramsPerCup: 220

- id: demerara-sugar
  name: demerara sugar
  aliases: [turbinado sugar, raw sugar]
  description: Coarse golden crystals whose caramel taste suits aged spirits.
  substituteIds: [brown-sugar, sugar]
  gramsPerCup: 200

- id: rock-sugar
  name: rock sugar
  aliases: [rock candy, Kluntje]
  description: Large clear crystals that dissolve slowly and taste very clean.
  substituteIds: [sugar]
  gramsPerCup: 200

- id: panela
  name: panela
  aliases: [piloncillo, papelón, rapadura, chancaca]
  description: Boiled-down cane juice sold in hard blocks, to be grated or simmered.
  substituteIds: [jaggery, dark-brown-sugar, brown-sugar]
  gramsPerCup: 200

- id: jaggery
  name: jaggery
  aliases: [gur]
  description: Unrefined South Asian sugar that can curdle milk if the two boil together.
  substituteIds: [panela, brown-sugar]
  gramsPerCup: 200

- id: palm-sugar
  name: palm sugar
  aliases: [gula melaka, gula aren, coconut sugar]
  allergens: [coconut]
  description: Reduced sap of coconut or other palms, with a smoky butterscotch taste.
  substituteIds: [jaggery, brown-sugar]
  gramsPerCup: 180

- id: honey
  name: honey
  aliases: [runny honey, raw honey]
  description: Loosen it with warm water for cold drinks, and never give it to a child under one.
  substituteIds: [agave-syrup, maple-syrup]
  gramsPerCup: 340

- id: maple-syrup
  name: maple syrup
  description: The dark grade has enough flavor to be noticed in coffee or whiskey.
  substituteIds: [honey, agave-syrup]
  gramsPerCup: 315

- id: agave-syrup
  name: agave syrup
  aliases: [agave nectar, agave]
  description: Sweeter than sugar and thin enough to mix cold.
  substituteIds: [honey, rich-simple-syrup]
  gramsPerCup: 330

- id: molasses
  name: molasses
  aliases: [black treacle]
  description: A dark, bittersweet cane syrup; blackstrap is too harsh for most drinks.
  gramsPerCup: 337

- id: date-syrup
  name: date syrup
  aliases: [date molasses, silan]
  description: A thick, fruity syrup cooked down from dates.
  substituteIds: [maple-syrup]
  gramsPerCup: 330

- id: carob-syrup
  name: carob syrup
  aliases: [algarrobina, carob molasses]
  description: A dark syrup of carob or Peruvian algarrobo pods, with notes of cocoa and malt.
  substituteIds: [date-syrup]
  gramsPerCup: 330

- id: stevia
  name: stevia
  aliases: [liquid stevia]
  description: Many times sweeter than sugar and bitter in excess, so add it by the drop.

- id: simple-syrup
  name: simple syrup
  aliases: [sugar syrup]
  description: Equal weights of sugar and water, the standard sweetener for cold drinks.
  preparation: Stir 200 g sugar into 200 ml hot water until clear, then cool. Keeps for 1 month refrigerated.
  substituteIds: [agave-syrup]
  madeFromIds: [sugar, water]

- id: rich-simple-syrup
  name: rich simple syrup
  aliases: [rich syrup, 2:1 syrup]
  description: Two parts sugar to one of water, for sweetness and texture with less dilution.
  preparation: Warm 300 g sugar with 150 ml water, stirring until clear, without boiling. Keeps for 3 months refrigerated.
  substituteIds: [demerara-syrup]
  madeFromIds: [sugar, water]

- id: demerara-syrup
  name: demerara syrup
  description: A heavy, toffee-toned syrup for rum and whiskey drinks.
  preparation: Warm 200 g demerara sugar with 100 ml water until no crystals remain. Keeps for 2 months refrigerated.
  substituteIds: [rich-simple-syrup, brown-sugar-syrup]
  madeFromIds: [demerara-sugar, water]

- id: brown-sugar-syrup
  name: brown sugar syrup
  description: Thick enough to streak the inside of a glass of milk tea.
  preparation: Simmer 200 g brown sugar with 130 ml water for 5 minutes, until it coats a spoon. Keeps for 1 month refrigerated.
  substituteIds: [demerara-syrup]
  madeFromIds: [brown-sugar, water]

- id: palm-sugar-syrup
  name: palm sugar syrup
  aliases: [gula melaka syrup]
  allergens: [coconut]
  description: The dark sweetener under Indonesian iced coffee and cendol.
  preparation: Simmer 200 g chopped palm sugar in 130 ml water until melted, then strain. Keeps for 2 weeks refrigerated.
  substituteIds: [brown-sugar-syrup]
  madeFromIds: [palm-sugar, water]

- id: honey-syrup
  name: honey syrup
  aliases: [honey mix]
  description: Thinned honey that mixes in rather than seizing on ice.
  preparation: Stir 140 g honey into 100 ml warm water until even. Keeps for 2 weeks refrigerated.
  substituteIds: [agave-syrup]
  madeFromIds: [honey, water]

- id: ginger-syrup
  name: ginger syrup
  description: Gives ginger's heat without fibers or fizz.
  preparation: Simmer 100 g thinly sliced ginger with 200 g sugar and 220 ml water for 10 minutes, steep for 30 minutes and strain. Keeps for 2 weeks refrigerated.
  madeFromIds: [ginger, sugar, water]

- id: vanilla-syrup
  name: vanilla syrup
  description: The coffee-bar staple for lattes, cold foam and cream soda.
  preparation: Dissolve 200 g sugar in 200 ml hot water, cool and add 15 ml vanilla extract. Keeps for 1 month refrigerated.
  madeFromIds: [vanilla-extract, sugar, water]

- id: cinnamon-syrup
  name: cinnamon syrup
  description: Carries warm spice without the grit of the ground bark.
  preparation: Simmer 3 broken cinnamon sticks with 200 g sugar and 200 ml water for 5 minutes, cover for 2 hours and strain. Keeps for 3 weeks refrigerated.
  madeFromIds: [cinnamon-stick, sugar, water]

- id: lavender-syrup
  name: lavender syrup
  description: A floral syrup that works in small amounts with lemon or espresso.
  preparation: Bring 200 g sugar and 200 ml water to a simmer, add 4 g dried lavender, steep off the heat for 15 minutes and strain. Keeps for 2 weeks refrigerated.
  madeFromIds: [dried-lavender, sugar, water]

- id: mint-syrup
  name: mint syrup
  aliases: [sirop de menthe]
  description: Bought versions are bright green, while homemade is pale and tastes of the leaf.
  preparation: Dissolve 200 g sugar in 200 ml boiling water, steep 25 g mint leaves in it off the heat for 20 minutes and strain. Keeps for 1 week refrigerated.
  madeFromIds: [mint, sugar, water]

- id: peppermint-syrup
  name: peppermint syrup
  description: A clear, candy-cane syrup for mochas and hot chocolate.
  preparation: Dissolve 200 g sugar in 200 ml hot water, cool and add 4 ml peppermint extract. Keeps for 1 month refrigerated.
  substituteIds: [mint-syrup]
  madeFromIds: [peppermint-extract, sugar, water]

- id: raspberry-syrup
  name: raspberry syrup
  description: Tart and ruby red, with the freshest taste when it is never boiled.
  preparation: Crush 150 g raspberries with 200 g sugar, rest for 30 minutes, stir in 120 ml warm water and sieve. Keeps for 1 week refrigerated.
  substituteIds: [grenadine, strawberry-syrup]
  madeFromIds: [raspberries, sugar, water]

- id: strawberry-syrup
  name: strawberry syrup
  description: Flavors milk and soda without leaving pulp or seeds.
  preparation: Simmer 250 g sliced strawberries with 200 g sugar and 150 ml water for 10 minutes, then strain without pressing. Keeps for 1 week refrigerated.
  substituteIds: [raspberry-syrup]
  madeFromIds: [strawberries, sugar, water]

- id: cherry-syrup
  name: cherry syrup
  description: The soda-fountain flavor behind cherry limeades and rickeys.
  preparation: Warm 200 ml tart cherry juice with 200 g sugar until dissolved. Keeps for 3 weeks refrigerated.
  substituteIds: [grenadine]
  madeFromIds: [tart-cherry-juice, sugar]

- id: passion-fruit-syrup
  name: passion fruit syrup
  description: A sweet-sour syrup at the heart of the Hurricane and many tiki drinks.
  preparation: Dissolve 100 g sugar in 100 ml hot water, cool and stir in 160 ml passion fruit purée. Keeps for 10 days refrigerated.
  madeFromIds: [passion-fruit-puree, sugar, water]

- id: grenadine
  name: grenadine
  aliases: [grenadine syrup, pomegranate syrup]
  description: Pomegranate syrup dense enough to sink to the bottom of a sunrise.
  preparation: Warm 200 ml pomegranate juice with 220 g sugar until dissolved, without boiling. Keeps for 3 weeks refrigerated.
  substituteIds: [raspberry-syrup]
  madeFromIds: [pomegranate-juice, sugar]

- id: orgeat
  name: orgeat
  aliases: [orgeat syrup, almond syrup]
  allergens: [tree nuts]
  description: A milky almond syrup with a trace of orange blossom.
  preparation: Warm 200 ml unsweetened almond milk with 250 g sugar until dissolved, cool, then add 3 ml almond extract and 2 ml orange flower water. Keeps for 10 days refrigerated.
  madeFromIds: [almond-milk, sugar, almond-extract, orange-flower-water]

- id: hazelnut-syrup
  name: hazelnut syrup
  allergens: [tree nuts]
  description: Brings a praline flavor to coffee and steamed milk.
  preparation: Simmer 100 g toasted, chopped hazelnuts with 200 g sugar and 250 ml water for 10 minutes, steep for 1 hour and strain. Keeps for 2 weeks refrigerated.
  madeFromIds: [hazelnuts, sugar, water]

- id: pumpkin-spice-syrup
  name: pumpkin spice syrup
  description: A thick, spiced syrup with real pumpkin that needs shaking before use.
  preparation: Whisk 80 g pumpkin purée, 150 g brown sugar, 4 g pumpkin pie spice and 180 ml water over low heat for 5 minutes, then sieve. Keeps for 1 week refrigerated.
  madeFromIds: [pumpkin-puree, pumpkin-pie-spice, brown-sugar, water]

- id: rose-syrup
  name: rose syrup
  aliases: [Rooh Afza, sirap ros]
  description: A perfumed syrup, usually dyed red, for falooda, bandung and sharbat.
  preparation: Dissolve 250 g sugar in 150 ml hot water, cool and add 20 ml rose water, with red food coloring if you like. Keeps for 1 month refrigerated.
  madeFromIds: [rose-water, sugar, water]

- id: coffee-syrup
  name: coffee syrup
  hasCaffeine: true
  description: Sweetened, reduced coffee that Rhode Islanders stir into cold milk.
  preparation: Simmer 300 ml strong coffee with 200 g sugar for 10 minutes, until slightly thick. Keeps for 3 weeks refrigerated.
  madeFromIds: [coffee, sugar]

- id: chamomile-cordial
  name: chamomile cordial
  aliases: [chamomile syrup]
  description: A sweet infusion with an apple-like scent that softens grappa and gin.
  preparation: Steep 6 g chamomile in 220 ml boiling water for 10 minutes, strain and stir in 150 g sugar. Keeps for 2 weeks refrigerated.
  madeFromIds: [chamomile, sugar, water]

- id: donns-mix
  name: Donn's mix
  aliases: [Don's mix]
  description: The grapefruit and cinnamon blend that seasons a Zombie.
  preparation: Stir 60 ml grapefruit juice with 30 ml cinnamon syrup. Keeps for 3 days refrigerated.
  madeFromIds: [grapefruit-juice, cinnamon-syrup]

- id: lime-cordial
  name: lime cordial
  aliases: [sweetened lime juice, Rose's lime juice]
  allergens: [sulfites]
  description: Sweetened lime with the bitter fragrance of its peel.
  preparation: Rub the zest of 4 limes into 150 g sugar, rest for 1 hour, stir in 150 ml lime juice until dissolved and strain. Keeps for 2 weeks refrigerated.
  madeFromIds: [lime, sugar]

- id: elderflower-cordial
  name: elderflower cordial
  aliases: [elderflower syrup]
  description: A bottled, alcohol-free syrup with a scent of pear and lychee.

- id: blackcurrant-cordial
  name: blackcurrant cordial
  aliases: [Ribena, blackcurrant syrup, blackcurrant squash]
  allergens: [sulfites]
  description: A bottled British concentrate to dilute with hot or cold water.

- id: elderberry-syrup
  name: elderberry syrup
  description: Buy it ready-made, since elderberries are unsafe until cooked.

- id: blue-curacao-syrup
  name: blue curaçao syrup
  description: A bottled, alcohol-free orange syrup that gives the liqueur's color.

- id: blue-raspberry-syrup
  name: blue raspberry syrup
  description: A bottled snow-cone syrup with a sharp candy flavor.
  substituteIds: [blue-curacao-syrup]

- id: melon-syrup
  name: melon syrup
  description: The bottled green syrup used for Japanese cream soda and shaved ice.

- id: sala-syrup
  name: sala syrup
  aliases: [Hale's Blue Boy]
  description: A bottled red Thai syrup with the floral, candy-like flavor of snake fruit.
  substituteIds: [rose-syrup]

- id: winter-melon-sugar
  name: winter melon sugar
  aliases: [winter melon tea brick]
  description: A block of gourd cooked down with brown sugar, dissolved in water to make a tea.
  gramsPerCup: 200

- id: chocolate-syrup
  name: chocolate syrup
  aliases: [chocolate sauce]
  hasCaffeine: true
  description: A cocoa-based syrup that stays pourable in cold milk.
  preparation: Whisk 50 g cocoa powder, 200 g sugar and 180 ml water and simmer for 3 minutes. Keeps for 1 month refrigerated.
  madeFromIds: [cocoa-powder, sugar, water]
  gramsPerCup: 300

- id: hot-fudge-sauce
  name: hot fudge sauce
  aliases: [hot fudge, fudge sauce]
  allergens: [milk, soy]
  description: A jarred chocolate sauce that pours when warm and turns chewy on ice cream.
  substituteIds: [chocolate-syrup]
  gramsPerCup: 304

- id: caramel-sauce
  name: caramel sauce
  aliases: [caramel, caramel syrup, salted caramel sauce]
  allergens: [milk]
  description: Stir it into something warm first, since it stiffens on ice.
  preparation: Melt 200 g sugar over medium heat until deep amber. Off the heat, whisk in 60 g butter and 150 ml warm heavy cream, standing back as it spatters. Keeps for 2 weeks refrigerated.
  substituteIds: [dulce-de-leche, butterscotch-sauce]
  madeFromIds: [sugar, butter, heavy-cream]
  gramsPerCup: 328

- id: butterscotch-sauce
  name: butterscotch sauce
  aliases: [butterscotch, butterscotch syrup]
  allergens: [milk]
  description: Made from brown sugar and butter, so it is mellower than caramel.
  preparation: Simmer 150 g brown sugar, 60 g butter and 150 ml heavy cream for 5 minutes, stirring. Keeps for 2 weeks refrigerated.
  substituteIds: [caramel-sauce]
  madeFromIds: [brown-sugar, butter, heavy-cream]
  gramsPerCup: 328

- id: dulce-de-leche
  name: dulce de leche
  aliases: [arequipe, manjar]
  allergens: [milk]
  description: Milk and sugar cooked slowly to a thick brown spread, sold in cans and jars.
  substituteIds: [caramel-sauce]
  gramsPerCup: 304
