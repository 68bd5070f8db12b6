- id: gin
  name: gin
  aliases: [dry gin]
  abv: 42
  description: A juniper-flavored spirit; a classic dry style suits the widest range of drinks.

- id: london-dry-gin
  name: London dry gin
  parentId: gin
  abv: 43
  description: Crisp, unsweetened and led by juniper, it holds its own against vermouth and tonic.
  substituteIds: [gin]

- id: old-tom-gin
  name: Old Tom gin
  parentId: gin
  abv: 42
  description: A lightly sweetened older style, rounder than London dry.
  substituteIds: [gin]

- id: vodka
  name: vodka
  abv: 40
  description: A neutral spirit that adds strength and leaves the flavor to everything else.

- id: citrus-vodka
  name: citrus vodka
  aliases: [lemon vodka, citron vodka, vodka citron]
  abv: 40
  description: Vodka flavored with lemon peel, which adds aroma but no sourness.
  substituteIds: [vodka]

- id: vanilla-vodka
  name: vanilla vodka
  abv: 38
  description: Lends a dessert-like scent to passion fruit, coffee and chocolate drinks.
  substituteIds: [vodka]

- id: rum
  name: rum
  abv: 40
  description: A sugarcane spirit that ranges from light and dry to dark and rich.

- id: white-rum
  name: white rum
  aliases: [light rum, silver rum, Bacardi]
  parentId: rum
  abv: 40
  description: Clear and light-bodied, the usual partner for lime and mint.
  substituteIds: [gold-rum, cachaca]

- id: gold-rum
  name: gold rum
  aliases: [golden rum, amber rum]
  parentId: rum
  abv: 40
  description: Briefly aged, with a little vanilla and more body than white rum.
  substituteIds: [aged-rum, white-rum]

- id: aged-rum
  name: aged rum
  aliases: [añejo rum]
  parentId: rum
  abv: 40
  description: Years in oak give it enough depth for stirred drinks.
  substituteIds: [gold-rum, dark-rum]

- id: dark-rum
  name: dark rum
  aliases: [black rum, Goslings Black Seal]
  parentId: rum
  abv: 40
  description: Deeply colored and heavy with molasses flavor.
  substituteIds: [demerara-rum, aged-rum]

- id: jamaican-rum
  name: Jamaican rum
  parentId: rum
  abv: 43
  description: Pot-still rum with a pungent aroma of overripe banana.
  substituteIds: [aged-rum, dark-rum]

- id: demerara-rum
  name: Demerara rum
  aliases: [Guyanese rum]
  parentId: rum
  abv: 40
  description: A rich rum from Guyana with notes of smoke and burnt sugar.
  substituteIds: [dark-rum, aged-rum]

- id: overproof-rum
  name: overproof rum
  aliases: [overproof white rum, Wray and Nephew]
  abv: 63
  description: Very strong and flammable, so measure it carefully and keep it from flames.

- id: rhum-agricole
  name: rhum agricole
  aliases: [Martinique rum, agricole rum]
  parentId: rum
  abv: 50
  description: Distilled from fresh cane juice, which makes it grassy and dry.
  substituteIds: [cachaca]

- id: spiced-rum
  name: spiced rum
  aliases: [Captain Morgan]
  abv: 35
  description: Sweetened rum flavored mainly with vanilla and cinnamon.
  substituteIds: [gold-rum, dark-rum]

- id: cachaca
  name: cachaça
  abv: 40
  description: Brazil's cane juice spirit, fruity and vegetal when unaged.
  substituteIds: [rhum-agricole, white-rum]

- id: aguardiente
  name: aguardiente
  aliases: [cane spirit, aguardiente de caña]
  abv: 40
  description: A raw, unaged cane spirit; the Colombian kind differs in being flavored with anise.
  substituteIds: [cachaca, white-rum]

- id: whiskey
  name: whiskey
  aliases: [whisky]
  abv: 40
  description: A barrel-aged grain spirit; an unsmoked one is the safest choice for mixing.

- id: bourbon
  name: bourbon
  aliases: [bourbon whiskey]
  parentId: whiskey
  abv: 45
  description: Corn-based American whiskey with vanilla and caramel from new charred oak.
  substituteIds: [rye-whiskey, tennessee-whiskey]

- id: rye-whiskey
  name: rye whiskey
  aliases: [rye, rye whisky]
  parentId: whiskey
  abv: 45
  description: Drier and spicier than bourbon, so it balances sweet vermouth well.
  substituteIds: [bourbon, canadian-whisky]

- id: tennessee-whiskey
  name: Tennessee whiskey
  aliases: [Jack Daniel's]
  parentId: whiskey
  abv: 40
  description: A close relative of bourbon, mellowed through maple charcoal.
  substituteIds: [bourbon]

- id: canadian-whisky
  name: Canadian whisky
  aliases: [Canadian whiskey, Crown Royal]
  parentId: whiskey
  abv: 40
  description: A light, soft blend that suits highballs.
  substituteIds: [rye-whiskey, bourbon]

- id: irish-whiskey
  name: Irish whiskey
  aliases: [Jameson]
  parentId: whiskey
  abv: 40
  description: Usually unpeated and gentle, with a taste of biscuit and orchard fruit.
  substituteIds: [scotch, bourbon]

- id: scotch
  name: Scotch
  aliases: [Scotch whisky, blended Scotch, blended Scotch whisky]
  parentId: whiskey
  abv: 40
  description: A blend brings malt and a little smoke without dominating a cocktail.
  substituteIds: [japanese-whisky, irish-whiskey]

- id: islay-scotch
  name: Islay Scotch
  aliases: [peated Scotch, Islay whisky, smoky Scotch]
  parentId: scotch
  abv: 43
  description: So smoky with peat that a thin float scents the entire drink.

- id: japanese-whisky
  name: Japanese whisky
  parentId: whiskey
  abv: 43
  description: Delicate and clean, often blended with the highball in mind.
  substituteIds: [scotch]

- id: tequila
  name: tequila
  abv: 40
  description: Look for "100% agave" on the label for a clean, peppery taste.

- id: blanco-tequila
  name: blanco tequila
  aliases: [silver tequila, white tequila, tequila blanco]
  parentId: tequila
  abv: 40
  description: Unaged, with the brightest agave flavor for citrus drinks.
  substituteIds: [tequila, mezcal]

- id: reposado-tequila
  name: reposado tequila
  aliases: [tequila reposado]
  parentId: tequila
  abv: 40
  description: Rested in oak for up to a year, which adds soft vanilla.
  substituteIds: [tequila]

- id: mezcal
  name: mezcal
  aliases: [mescal, espadín mezcal]
  abv: 43
  description: Made from pit-roasted agave, which gives it an earthy smoke.
  substituteIds: [tequila]

- id: brandy
  name: brandy
  aliases: [grape brandy]
  abv: 40
  description: Distilled wine aged in oak, warm with dried-fruit flavor.

- id: cognac
  name: cognac
  parentId: brandy
  abv: 40
  description: French brandy whose VS and VSOP grades are the ones to mix.
  substituteIds: [brandy]

- id: apple-brandy
  name: apple brandy
  aliases: [applejack]
  abv: 40
  description: Distilled cider that tastes of baked apple without being sweet.

- id: calvados
  name: calvados
  parentId: apple-brandy
  abv: 40
  description: Normandy's oak-aged apple brandy, earthier than American applejack.
  substituteIds: [apple-brandy]

- id: pisco
  name: pisco
  abv: 40
  description: An aromatic grape spirit from Peru and Chile, usually unaged.

- id: grappa
  name: grappa
  abv: 40
  description: An Italian spirit distilled from the grape skins left after winemaking.

- id: kirsch
  name: kirsch
  aliases: [kirschwasser]
  abv: 40
  description: A clear, dry cherry spirit with a hint of almond from the stones.

- id: absinthe
  name: absinthe
  abv: 65
  description: A very strong anise and wormwood spirit, often used just to rinse a glass.
  substituteIds: [pastis]

- id: aquavit
  name: aquavit
  aliases: [akvavit]
  abv: 40
  description: A Scandinavian spirit flavored with caraway or dill.
  substituteIds: [vodka]

- id: soju
  name: soju
  abv: 17
  description: A light, slightly sweet Korean spirit sold in green bottles.
  substituteIds: [shochu]

- id: shochu
  name: shochu
  abv: 25
  description: A Japanese spirit that keeps the taste of its barley, rice or sweet potato.
  substituteIds: [soju]
