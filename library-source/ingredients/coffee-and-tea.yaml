- id: coffee
  name: coffee
  aliases: [brewed coffee, black coffee, hot coffee, filter coffee, strong coffee]
  hasCaffeine: true
  description: Brew it stronger than usual when it will meet ice, milk or spirits.
  substituteIds: [instant-coffee]
  madeFromIds: [ground-coffee, water]

- id: coffee-beans
  name: coffee beans
  aliases: [whole bean coffee]
  hasCaffeine: true
  description: They taste best within about a month of roasting, ground just before brewing.
  gramsPerCup: 85

- id: ground-coffee
  name: ground coffee
  aliases: [coffee grounds]
  hasCaffeine: true
  description: 'Match the grind to the method: fine for espresso, medium for filters and coarse for steeping.'
  madeFromIds: [coffee-beans]
  gramsPerCup: 85

- id: dark-roast-ground-coffee
  name: dark roast ground coffee
  aliases: [dark roast coffee, espresso roast, ground espresso]
  parentId: ground-coffee
  hasCaffeine: true
  description: Bittersweet and low in acidity, it stays distinct under milk and sugar.
  substituteIds: [ground-coffee]
  gramsPerCup: 85

- id: robusta-ground-coffee
  name: robusta ground coffee
  aliases: [Vietnamese coffee, robusta coffee]
  parentId: ground-coffee
  hasCaffeine: true
  description: Heavy and chocolaty, with roughly twice the caffeine of arabica.
  substituteIds: [dark-roast-ground-coffee, ground-coffee]
  gramsPerCup: 85

- id: turkish-ground-coffee
  name: Turkish ground coffee
  aliases: [Turkish coffee, Greek coffee]
  hasCaffeine: true
  description: Milled as fine as flour so that it settles in the cup without a filter.
  madeFromIds: [coffee-beans]
  gramsPerCup: 95

- id: espresso
  name: espresso
  aliases: [espresso shot]
  parentId: coffee
  hasCaffeine: true
  description: A single shot is about 30 ml, and moka pot coffee is the nearest match without a machine.
  substituteIds: [cold-brew-concentrate]
  madeFromIds: [ground-coffee, water]

- id: cold-brew-coffee
  name: cold brew coffee
  aliases: [cold brew]
  parentId: coffee
  hasCaffeine: true
  description: Ready-to-drink coffee steeped without heat, mellow and low in bitterness.
  preparation: Steep 75 g coarsely ground coffee in 1 liter cold water for 16 hours in the refrigerator, then filter. Keeps for 1 week refrigerated.
  substituteIds: [coffee]
  madeFromIds: [ground-coffee, water]

- id: cold-brew-concentrate
  name: cold brew concentrate
  aliases: [coffee concentrate]
  hasCaffeine: true
  description: Strong enough to be cut with an equal amount of water or milk.
  preparation: Steep 150 g coarsely ground coffee in 750 ml cold water for 16 hours in the refrigerator, then filter through paper. Keeps for 10 days refrigerated.
  substituteIds: [espresso]
  madeFromIds: [ground-coffee, water]

- id: instant-coffee
  name: instant coffee
  aliases: [instant espresso, espresso powder, coffee granules]
  hasCaffeine: true
  description: The only coffee that whips into the stable foam of a frappé or dalgona.
  gramsPerCup: 55

- id: roasted-chicory
  name: roasted chicory
  aliases: [chicory, chicory root]
  description: A caffeine-free roasted root that brews dark, woody and bittersweet.
  gramsPerCup: 100

- id: cascara
  name: cascara
  aliases: [coffee husks, coffee cherry tea]
  hasCaffeine: true
  description: The dried skin of the coffee fruit, not to be confused with cascara sagrada bark.
  gramsPerCup: 50

- id: black-tea
  name: black tea
  aliases: [black tea leaves, black tea bag, tea, tea bag]
  hasCaffeine: true
  description: Fully oxidized leaves that take boiling water; one bag holds about 2 g.
  gramsPerCup: 70

- id: english-breakfast-tea
  name: English breakfast tea
  aliases: [breakfast tea]
  parentId: black-tea
  hasCaffeine: true
  description: A sturdy blend put together to be drunk with milk.
  substituteIds: [assam-tea, ceylon-tea, black-tea]
  gramsPerCup: 70

- id: assam-tea
  name: Assam tea
  aliases: [Assam, CTC tea]
  parentId: black-tea
  hasCaffeine: true
  description: A malty Indian tea whose pellet form brews strong enough for chai.
  substituteIds: [black-tea]
  gramsPerCup: 90

- id: ceylon-tea
  name: Ceylon tea
  parentId: black-tea
  hasCaffeine: true
  description: A brisk, citrusy Sri Lankan tea that works both iced and with milk.
  substituteIds: [black-tea]
  gramsPerCup: 70

- id: darjeeling-tea
  name: Darjeeling tea
  aliases: [Darjeeling]
  parentId: black-tea
  hasCaffeine: true
  description: A light Himalayan tea with a muscat aroma, best just below the boil.
  gramsPerCup: 60

- id: earl-grey-tea
  name: Earl Grey tea
  aliases: [Earl Grey]
  parentId: black-tea
  hasCaffeine: true
  description: Black tea scented with the oil of bergamot peel.
  gramsPerCup: 70

- id: lapsang-souchong
  name: lapsang souchong
  aliases: [smoked tea]
  parentId: black-tea
  hasCaffeine: true
  description: Black tea dried over pine fires, smoky enough to suggest Scotch.
  gramsPerCup: 60

- id: thai-tea-mix
  name: Thai tea mix
  aliases: [Thai tea leaves]
  hasCaffeine: true
  description: Black tea with vanilla flavoring and the coloring that makes Thai tea orange.
  gramsPerCup: 85

- id: pu-erh-tea
  name: pu-erh tea
  aliases: [pu-erh, puer tea]
  hasCaffeine: true
  description: An earthy, aged Yunnan tea that is rinsed briefly before the first steep.
  gramsPerCup: 75

- id: oolong-tea
  name: oolong tea
  aliases: [oolong, tieguanyin]
  hasCaffeine: true
  description: Partly oxidized leaves that unfurl over several infusions.
  gramsPerCup: 100

- id: roasted-oolong-tea
  name: roasted oolong tea
  aliases: [roasted oolong, dong ding]
  parentId: oolong-tea
  hasCaffeine: true
  description: Its toasted, caramel flavor comes through milk better than that of green oolongs.
  substituteIds: [oolong-tea, hojicha]
  gramsPerCup: 100

- id: green-tea
  name: green tea
  aliases: [green tea leaves, green tea bag]
  hasCaffeine: true
  description: Turns bitter in boiling water, so brew it at about 80°C (175°F).
  gramsPerCup: 65

- id: sencha
  name: sencha
  parentId: green-tea
  hasCaffeine: true
  description: Japan's everyday steamed tea, grassy and slightly savory.
  substituteIds: [green-tea]
  gramsPerCup: 80

- id: gyokuro
  name: gyokuro
  parentId: green-tea
  hasCaffeine: true
  description: A shade-grown Japanese tea brewed barely warm for a sweet, brothy cup.
  gramsPerCup: 80

- id: genmaicha
  name: genmaicha
  aliases: [brown rice tea]
  parentId: green-tea
  hasCaffeine: true
  description: Green tea mixed with toasted rice, which gives it a popcorn aroma.
  gramsPerCup: 90

- id: longjing-tea
  name: Longjing tea
  aliases: [Dragon Well tea, Longjing]
  parentId: green-tea
  hasCaffeine: true
  description: Flat, pan-fired Chinese leaves with a taste of chestnut.
  substituteIds: [green-tea]
  gramsPerCup: 55

- id: gunpowder-green-tea
  name: gunpowder green tea
  aliases: [gunpowder tea]
  parentId: green-tea
  hasCaffeine: true
  description: Tightly rolled, slightly smoky pellets that stand up to mint and sugar.
  substituteIds: [green-tea]
  gramsPerCup: 120

- id: jasmine-tea
  name: jasmine tea
  aliases: [jasmine green tea, jasmine pearls]
  parentId: green-tea
  hasCaffeine: true
  description: Green tea that takes its scent from being layered with fresh jasmine blossoms.
  substituteIds: [green-tea]
  gramsPerCup: 70

- id: hojicha
  name: hojicha
  aliases: [roasted green tea]
  hasCaffeine: true
  description: Roasted Japanese tea that brews reddish brown, nutty and free of astringency.
  gramsPerCup: 40

- id: hojicha-powder
  name: hojicha powder
  hasCaffeine: true
  description: Roasted tea milled finely enough to whisk straight into a latte.
  gramsPerCup: 95

- id: matcha
  name: matcha
  aliases: [matcha powder, green tea powder]
  hasCaffeine: true
  description: Finely milled green tea that clumps unless it is sifted before whisking.
  gramsPerCup: 95

- id: white-tea
  name: white tea
  aliases: [silver needle tea, white peony tea]
  hasCaffeine: true
  description: Withered and dried buds with a delicate taste of hay and melon.
  gramsPerCup: 30

- id: yerba-mate
  name: yerba mate
  aliases: [mate]
  hasCaffeine: true
  description: A bitter, grassy South American holly leaf that boiling water makes harsh.
  gramsPerCup: 100

- id: toasted-yerba-mate
  name: toasted yerba mate
  aliases: [roasted mate, mate tostado]
  hasCaffeine: true
  description: Brazil's roasted mate, darker and smoother than the green leaf.
  substituteIds: [yerba-mate]
  gramsPerCup: 70

- id: chai-concentrate
  name: chai concentrate
  hasCaffeine: true
  description: Sweet spiced tea brewed strong enough to mix half and half with milk.
  preparation: Simmer 30 g sliced ginger, 2 cinnamon sticks, 10 crushed cardamom pods and 6 cloves in 600 ml water for 15 minutes. Off the heat, steep 15 g black tea in it for 5 minutes, strain and stir in 60 g sugar. Keeps for 1 week refrigerated.
  madeFromIds: [black-tea, ginger, cinnamon-stick, cardamom-pods, cloves, sugar, water]

- id: rooibos
  name: rooibos
  aliases: [rooibos tea, redbush tea]
  description: A caffeine-free South African leaf that stays sweet however long it steeps.
  gramsPerCup: 70

- id: chamomile
  name: chamomile
  aliases: [chamomile tea, camomile, dried chamomile]
  description: Whole dried flowers give more apple and honey aroma than the dust in bags.
  gramsPerCup: 30

- id: peppermint-tea
  name: peppermint tea
  aliases: [dried peppermint, mint tea]
  description: Cooler and sharper than garden mint because of its menthol.
  substituteIds: [mint]
  gramsPerCup: 30

- id: dried-hibiscus
  name: dried hibiscus
  aliases: [hibiscus, hibiscus tea, flor de Jamaica, dried sorrel]
  description: Dark red calyxes that brew as tart as cranberry.
  gramsPerCup: 40

- id: dried-lavender
  name: dried lavender
  aliases: [lavender, culinary lavender]
  description: Buy culinary buds and use few, since too many taste of soap.
  gramsPerCup: 35

- id: dried-rose-petals
  name: dried rose petals
  aliases: [rose petals, dried rosebuds]
  description: Food-grade petals or buds that scent tea gently and float as a garnish.
  gramsPerCup: 20

- id: butterfly-pea-flowers
  name: butterfly pea flowers
  aliases: [butterfly pea tea, blue pea flowers]
  description: Nearly flavorless flowers whose blue infusion turns violet with citrus.
  gramsPerCup: 20

- id: dried-chrysanthemum
  name: dried chrysanthemum
  aliases: [chrysanthemum flowers]
  description: Small white or yellow blooms that brew a pale, honeyed tea.
  gramsPerCup: 25

- id: dried-osmanthus
  name: dried osmanthus
  aliases: [osmanthus]
  description: Tiny golden flowers that smell of ripe apricot.
  gramsPerCup: 35

- id: linden-flowers
  name: linden flowers
  aliases: [lime blossom, linden tea]
  description: Blossoms dried with their pale bracts, giving a soft honey flavor.
  gramsPerCup: 20

- id: dried-rose-hips
  name: dried rose hips
  aliases: [rose hips, rosehips]
  description: Tangy fruit of the rose, to be strained finely because of its tiny hairs.
  gramsPerCup: 125

- id: dried-nettle
  name: dried nettle
  aliases: [nettle tea, nettle leaves]
  description: Drying removes the sting and leaves a green, spinach-like taste.
  gramsPerCup: 20

- id: greek-mountain-tea
  name: Greek mountain tea
  aliases: [sideritis, ironwort]
  description: Downy flowering stems that are simmered whole for a mild, lemony cup.
  gramsPerCup: 15

- id: tulsi
  name: tulsi
  aliases: [holy basil, tulsi tea]
  description: An Indian basil with a peppery, clove-like taste.
  gramsPerCup: 30

- id: roasted-barley
  name: roasted barley
  aliases: [barley tea, mugicha]
  allergens: [gluten]
  description: Dark toasted grains that brew a caffeine-free tea with a hint of coffee.
  gramsPerCup: 130

- id: roasted-buckwheat
  name: roasted buckwheat
  aliases: [sobacha, buckwheat tea]
  description: Toasted groats that make a golden tea smelling of fresh cookies.
  gramsPerCup: 165

- id: roasted-corn-tea
  name: roasted corn tea
  aliases: [oksusu, roasted corn kernels]
  description: Hard, deeply toasted kernels sold in Korean groceries for simmering.
  gramsPerCup: 150
