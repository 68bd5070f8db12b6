- id: daiquiri
  name: Daiquiri
  sourceId: iba
  tags: [Classic, Sour, Citrus, Refreshing]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: white rum, amount: 60, unit: ml, note: Cuban style }
    - { name: lime juice, amount: 20, unit: ml, note: Freshly squeezed }
    - { name: sugar, amount: 2, unit: tsp, note: Superfine dissolves fastest }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Stir the sugar into the lime juice in a shaker until the scraping sound stops. It will barely dissolve once the drink is cold.
    - Add the rum, fill the shaker with ice and shake as hard as you can for 12 seconds.
    - Strain into a chilled coupe, where it should look hazy with tiny bubbles, and set the lime wheel on the rim.
  servingTip: Mix it only when its drinker is ready, since the first few icy sips are the best ones.
  info: Named for a mining village near Santiago de Cuba, the original Daiquiri is short, sharp and nothing like a slush. With so few ingredients there is nowhere for bottled lime juice to hide.
  illustrationSpec:
    colors: ['#F4F7DF', '#E2EDBA']
    texture: cloudy
    garnishes: [lime-wheel]

- id: hemingway-special
  name: Hemingway Special
  aliases: [Hemingway Daiquiri, Papa Doble]
  sourceId: iba
  tags: [Classic, Sour, Citrus, Aperitif]
  glass: Coupe
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: white rum, amount: 60, unit: ml }
    - { name: grapefruit juice, amount: 40, unit: ml }
    - { name: maraschino liqueur, amount: 15, unit: ml }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: grapefruit, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Put your largest coupe in the freezer, as this is a bigger pour than most sours.
    - Shake the rum, grapefruit juice, maraschino and lime juice with plenty of ice for 15 seconds. The extra chill softens its dry edge.
    - Strain into the cold glass and pinch the grapefruit twist over it before hanging it on the rim.
  servingTip: Its dryness suits ceviche or grilled shrimp at the start of a meal.
  info: El Floridita in Havana made Ernest Hemingway's Daiquiris with double rum and no sugar. Maraschino is the only sweetener in this version, so choose ruby grapefruit over white unless you like a real pucker. Either kind can interact with some prescription medicines.
  illustrationSpec:
    colors: ['#FCE6D6', '#F8C4AC']
    texture: cloudy
    garnishes: [grapefruit-twist]

- id: caipirinha
  name: Caipirinha
  sourceId: iba
  tags: [Classic, Sour, Citrus, Regional, Summer]
  glass: Rocks
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: cachaça, amount: 60, unit: ml, note: Unaged }
    - { name: lime, amount: 60, unit: g, note: Scrubbed }
    - { name: sugar, amount: 4, unit: tsp, note: White cane sugar }
    - { name: ice, unit: to_taste, note: Cracked }
  steps:
    - Trim the ends from the lime, halve it lengthwise and cut away the white core, which is bitter. Chop the rest into small wedges.
    - Lay the wedges flesh side up in a sturdy rocks glass, cover with the sugar and muddle until the juice runs, without grinding the peel.
    - Fill the glass with cracked ice and pour in the cachaça.
    - Stir for 10 seconds, scooping from the bottom so that the lime is spread through the ice.
  servingTip: Leave a stirrer in the glass for the sugar that settles, and serve it with feijoada or anything off the grill.
  info: Brazil's national cocktail gets its grassy flavor from cachaça, which is distilled from fresh cane juice rather than molasses. Granulated sugar matters here, because the crystals scratch fragrant oil out of the peel.
  illustrationSpec:
    colors: ['#F0F6D8', '#D3E6A0']
    texture: cloudy
    ice: cubed
    inclusions: [lime]

- id: canchanchara
  name: Canchánchara
  sourceId: iba
  tags: [Sour, Regional, Classic, Citrus]
  glass: Rocks
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: aguardiente, amount: 60, unit: ml, note: 'Cuban style, without anise' }
    - { name: honey, amount: 15, unit: ml, note: Raw and runny }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: water, amount: 50, unit: ml, note: Room temperature }
    - { name: ice, unit: to_taste, note: Cracked }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Spoon the honey into a rocks glass and work in the lime juice and water until none clings to the bottom.
    - Pour in the aguardiente, and only then add the ice, which would have set the honey hard.
    - Stir briskly for 15 seconds, lifting the spoon as you go, and finish with the lime wedge.
  servingTip: In the Cuban town of Trinidad it comes in a round clay cup, so use a small earthenware one if you have it.
  info: This rustic relative of the Daiquiri is associated with the fighters of Cuba's wars of independence, who had cane spirit, wild honey and citrus at hand. Cachaça or white rum can stand in, but anise-flavored Colombian aguardiente cannot.
  illustrationSpec:
    colors: ['#F8EDB8', '#EBCB6B']
    texture: cloudy
    ice: cubed
    garnishes: [lime-wedge]

- id: mary-pickford
  name: Mary Pickford
  sourceId: iba
  tags: [Classic, Fruity, Tropical, Sweet]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: white rum, amount: 45, unit: ml }
    - { name: pineapple juice, amount: 45, unit: ml, note: Fresh if possible }
    - { name: maraschino liqueur, amount: 7.5, unit: ml }
    - { name: grenadine, amount: 5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Pour the rum and pineapple juice into a shaker, then measure in the maraschino and grenadine with care, since either can take over.
    - Add ice and shake vigorously for 15 seconds to whip the pineapple into a froth.
    - Strain into a cold coupe, let the pale foam rise and rest the cherry across the rim on a pick.
  servingTip: Offer it with salted cashews to someone who finds a Daiquiri too sharp.
  info: Havana bartenders named this blush-colored drink for the silent film star in the 1920s. It has no citrus, so it depends on the acidity of the pineapple, and fresh juice makes a livelier glass than canned.
  illustrationSpec:
    colors: ['#FAC2A0', '#F28E7E']
    texture: cloudy
    topping: foam
    toppingColor: '#FDEADF'
    garnishes: [cherry]

- id: yellow-bird
  name: Yellow Bird
  sourceId: iba
  tags: [Sour, Classic, Citrus, Herbal]
  glass: Martini
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: white rum, amount: 30, unit: ml }
    - { name: Galliano, amount: 15, unit: ml }
    - { name: triple sec, amount: 15, unit: ml }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Pass the lime juice through a tea strainer into a shaker, so that no pulp dulls the color.
    - Add the rum, Galliano, triple sec and ice, and shake for 10 seconds.
    - Strain into a small chilled martini glass and curl the lime twist over the edge.
  servingTip: Pour it at sundown with conch fritters or another salty fried snack.
  info: Galliano supplies the canary color along with vanilla and a little anise. Caribbean resorts often serve a tall drink of banana liqueur and fruit juice under the same name; this is the short, tart one.
  illustrationSpec:
    colors: ['#FBF3A6', '#F3DF55']
    texture: cloudy
    garnishes: [lime-twist]

- id: between-the-sheets
  name: Between the Sheets
  sourceId: iba
  tags: [Classic, Sour, Citrus, After dinner]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: white rum, amount: 30, unit: ml }
    - { name: cognac, amount: 30, unit: ml }
    - { name: triple sec, amount: 30, unit: ml }
    - { name: lemon juice, amount: 20, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Measure the rum, cognac and triple sec into a shaker and add the lemon juice.
    - Pack with ice and shake for a full 15 seconds, because this much spirit needs the water.
    - Strain through a fine sieve into a chilled coupe and snap the orange twist over the surface to scent it.
  servingTip: Make it the last drink of the evening, as it is a good deal stronger than it tastes.
  info: Think of a Sidecar in which rum takes over half of the cognac's job, making it lighter on the tongue and no lighter in alcohol. It appears in the Savoy Cocktail Book of 1930.
  illustrationSpec:
    colors: ['#F9E2A2', '#EFBF62']
    texture: cloudy
    garnishes: [orange-twist]

- id: strawberry-daiquiri
  name: Strawberry Daiquiri
  sourceId: traditional
  tags: [Frozen, Berry, Sour, Summer]
  glass: Hurricane
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: white rum, amount: 60, unit: ml }
    - { name: strawberries, amount: 140, unit: g, note: Hulled and frozen }
    - { name: lime juice, amount: 30, unit: ml }
    - { name: simple syrup, amount: 30, unit: ml }
    - { name: ice, amount: 90, unit: g }
    - { name: strawberry, amount: 1, unit: piece, note: 'Fresh, to garnish', isOptional: true }
  steps:
    - Blend the rum, lime juice, simple syrup and frozen strawberries for 15 seconds, to a rough purée.
    - Add the ice and run the blender on high for 20 seconds, until the rattling stops and the slush folds in on itself.
    - Pour into a hurricane glass, coaxing the last of it into a soft peak.
    - Slit the fresh strawberry from the tip and slide it onto the rim.
  servingTip: Hand it over with a wide straw, in a glass from the freezer if you are drinking outdoors.
  info: Frozen berries do most of the chilling, so the drink tastes of fruit right to the bottom instead of fading into ice water. Cold mutes sweetness, which is why it takes more syrup than a shaken Daiquiri.
  illustrationSpec:
    colors: ['#F7707C', '#E3364E']
    texture: frozen
    garnishes: [strawberry]
    effects: [straw]

- id: banana-daiquiri
  name: Banana Daiquiri
  sourceId: traditional
  tags: [Frozen, Tropical, Sour, Fruity]
  glass: Margarita
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: gold rum, amount: 60, unit: ml }
    - { name: banana, amount: 90, unit: g, note: 'Very ripe, peeled' }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: simple syrup, amount: 15, unit: ml }
    - { name: ice, amount: 150, unit: g }
    - { name: banana liqueur, amount: 15, unit: ml, note: For a deeper flavor, isOptional: true }
  steps:
    - Cut a thick slice from the banana for the rim and dip it in the lime juice to keep it from browning.
    - Blend the rest of the banana with the rum, lime juice, syrup and banana liqueur, if using, for 10 seconds, until no lumps remain.
    - Drop in the ice and blend for another 20 seconds, until it is as thick as a milkshake.
    - Pour into a wide glass and perch the banana slice on the edge.
  servingTip: Bring it straight out to the porch with jerk chicken, before the banana has time to darken.
  info: A Virgin Islands favorite, this is creamy without a drop of cream. Wait for a banana that is heavily spotted, because a firm yellow one leaves a chalky taste that no syrup will cover.
  illustrationSpec:
    colors: ['#FBF1C4', '#F2DC8E']
    texture: frozen
    garnishes: [banana]
    effects: [straw]

- id: hotel-nacional
  name: Hotel Nacional
  aliases: [Hotel Nacional Special]
  sourceId: traditional
  tags: [Sour, Tropical, Classic, Fruity]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: gold rum, amount: 45, unit: ml }
    - { name: pineapple juice, amount: 30, unit: ml }
    - { name: apricot liqueur, amount: 15, unit: ml }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: simple syrup, amount: 1, unit: tsp, isOptional: true }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Swirl the rum, pineapple juice, apricot liqueur and lime juice together in a shaker and taste. Add the syrup only if the pineapple is tart.
    - Fill with ice and shake for 15 seconds, long enough to raise a light head.
    - Fine-strain into a chilled coupe and garnish with the lime wheel, cut as thin as you can.
  servingTip: It is at its best beside roast pork with garlic and sour orange.
  info: The house cocktail of Havana's grand seafront hotel dates from the early 1930s. Apricot sits behind the pineapple and makes it taste riper, so look for a liqueur made with real fruit.
  illustrationSpec:
    colors: ['#FBE594', '#F3C452']
    texture: cloudy
    topping: foam
    toppingColor: '#FFF7DC'
    garnishes: [lime-wheel]

- id: ti-punch
  name: Ti' Punch
  aliases: [Petit Punch]
  sourceId: traditional
  tags: [Spirit-forward, Regional, Aperitif, Citrus]
  glass: Small glass
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: rhum agricole, amount: 45, unit: ml, note: Unaged }
    - { name: lime, amount: 1, unit: slice, note: A coin cut from the side }
    - { name: demerara syrup, amount: 1, unit: tsp, note: Or cane syrup }
    - { name: ice, unit: to_taste, isOptional: true }
  steps:
    - Slice a coin from the side of the lime, taking mostly peel and just a little flesh.
    - Put the syrup in a small glass, squeeze the coin over it to release the oil and a few drops of juice, and drop it in.
    - Add the rhum and spin a swizzle stick or spoon in the glass for 10 seconds, until the streaks of syrup vanish.
    - Sip it at room temperature first, as islanders do, and add a little ice if it is too fiery.
  servingTip: Set out the bottle, syrup and limes with a plate of salt cod fritters and let guests mix their own, as is the custom.
  info: The everyday aperitif of Martinique and Guadeloupe takes its name from the Creole word for little. Lime and sugar only season the grassy cane-juice rum, so a molasses rum will not give the same drink.
  illustrationSpec:
    colors: ['#F6F5DE', '#E9E4B4']
    texture: clear
    inclusions: [lime]

- id: cable-car
  name: Cable Car
  sourceId: traditional
  tags: [Modern classic, Sour, Spiced, Fall]
  glass: Martini
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: spiced rum, amount: 45, unit: ml }
    - { name: orange curaçao, amount: 22.5, unit: ml }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: simple syrup, amount: 15, unit: ml }
    - { name: sugar, amount: 1, unit: tbsp, note: For the rim }
    - { name: ground cinnamon, amount: 0.25, unit: tsp, note: For the rim }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Mix the sugar and cinnamon on a saucer. Dab the outer lip of a martini glass with a little of the lemon juice and roll it through.
    - Let the crust dry for 2 minutes while you measure the rum, curaçao, syrup and remaining lemon juice into a shaker.
    - Shake with ice for 12 seconds and strain into the center of the glass, stopping below the sugar.
    - Wind the orange twist into a spiral and hang it inside the rim.
  servingTip: Rim the glasses an hour ahead for a fall party, and pass gingersnaps or candied pecans.
  info: Tony Abou-Ganim created this spiced rum Sidecar in 1996 for the Starlight Room, high above San Francisco's Powell Street cable car line. If your rum is a very sweet one, cut back the syrup.
  illustrationSpec:
    colors: ['#F7D48A', '#E8A548']
    texture: cloudy
    rim: sugar
    garnishes: [orange-twist]

- id: poncha
  name: Poncha
  aliases: [Poncha da Madeira]
  sourceId: traditional
  tags: [Regional, Sour, Citrus]
  glass: Small glass
  servings: 2
  prepMinutes: 6
  ingredients:
    - { name: aguardiente, amount: 120, unit: ml, note: 'Madeiran, or another unaged cane spirit' }
    - { name: honey, amount: 45, unit: ml, note: Runny }
    - { name: lemon juice, amount: 60, unit: ml, note: From cold fruit }
    - { name: orange juice, amount: 60, unit: ml, note: From cold fruit }
    - { name: orange, amount: 2, unit: piece, note: 'Wedges, to garnish', isOptional: true }
  steps:
    - Put the honey in a small pitcher with the lemon juice and orange juice.
    - Stand a whisk in the pitcher and roll its handle between your palms for 45 seconds, until the honey has dissolved and the juice is frothy.
    - Pour in the aguardiente and spin the whisk for 15 seconds more.
    - Strain into small glasses, with no ice, and add an orange wedge to each if you like.
  servingTip: Madeiran taverns serve it with peanuts in the shell and brined lupin beans.
  info: On Madeira this is mixed to order with a notched wooden stick, and the fishermen's version from Câmara de Lobos uses only lemon and sugar. There is no ice to dilute it, so it is much stronger than its honeyed taste suggests. White rhum agricole is the closest match for the local spirit.
  illustrationSpec:
    colors: ['#FDDF7A', '#F7B733']
    texture: cloudy
    garnishes: [orange-wedge]

- id: bacardi-cocktail
  name: Bacardi Cocktail
  sourceId: traditional
  tags: [Classic, Sour, Fruity]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: white rum, amount: 60, unit: ml, note: 'Bacardí, by tradition' }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: grenadine, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Measure the grenadine into a shaker first, then use the same jigger for the lime juice and rum so that they rinse it clean.
    - Shake with ice for 12 seconds, until frost forms on the tin.
    - Strain into a chilled Nick and Nora glass and notch the lime wedge onto the rim for anyone who wants it tarter.
  servingTip: Pass a tray of these with hot ham croquetas while dinner finishes cooking.
  info: This pink Daiquiri was so popular after Prohibition that in 1936 a New York court ruled it had to be made with Bacardí rum. It should be rosy and tart, and a deep red one has had too much grenadine.
  illustrationSpec:
    colors: ['#F9A9AE', '#EC6479']
    texture: cloudy
    garnishes: [lime-wedge]

- id: twelve-mile-limit
  name: Twelve Mile Limit
  sourceId: traditional
  tags: [Sour, Classic, Fruity]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: white rum, amount: 30, unit: ml }
    - { name: rye whiskey, amount: 15, unit: ml }
    - { name: brandy, amount: 15, unit: ml }
    - { name: grenadine, amount: 15, unit: ml }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Pare the twist from the lemon while the fruit is still whole and firm.
    - Combine the rum, rye and brandy in a shaker, followed by the grenadine and lemon juice.
    - Shake over ice for 15 seconds and strain into a cold coupe. It should pour a deep garnet pink.
    - Wring the twist over the drink and lay it on the rim.
  servingTip: Its tart pomegranate finish cuts through pâté or a board of cured meats.
  info: The name mocks the distance a ship had to sail from the American coast before its bar could open during Prohibition. The rum keeps it light, while rye adds pepper and brandy rounds out the fruit.
  illustrationSpec:
    colors: ['#E9706C', '#C93445']
    texture: cloudy
    garnishes: [lemon-twist]

- id: macua
  name: Macuá
  aliases: [El Macuá]
  sourceId: traditional
  tags: [Regional, Tropical, Sour, Fruity]
  glass: Highball
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: white rum, amount: 45, unit: ml }
    - { name: guava nectar, amount: 60, unit: ml, note: Pink if possible }
    - { name: orange juice, amount: 30, unit: ml }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: simple syrup, amount: 7.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Turn the carton of guava nectar over a few times, since its pulp sinks, and measure it into a shaker.
    - Add the rum, orange juice, lime juice and syrup, and shake with ice for just 8 seconds.
    - Strain into a highball glass filled to the top with fresh ice.
    - Pin the cherry to the orange slice and set them on the rim.
  servingTip: Drink it on a hot afternoon with tostones and squares of fried cheese.
  info: Edmundo Miranda, a pediatrician from Granada, won a 2006 contest to find Nicaragua a national cocktail with this guava sour. Nectars vary a lot, so skip the syrup if yours is very sweet.
  illustrationSpec:
    colors: ['#FCC39E', '#F5907C']
    texture: cloudy
    ice: cubed
    garnishes: [orange-wheel, cherry]
    effects: [straw]
