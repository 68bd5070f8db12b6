- id: moroccan-mint-tea
  name: Moroccan Mint Tea
  aliases: [Atay, Maghrebi Mint Tea]
  sourceId: traditional
  tags: [Regional, Leaf tea, Sweet, Hot, Classic]
  glass: Tea glass
  servings: 5
  prepMinutes: 15
  ingredients:
    - { name: gunpowder green tea, amount: 4, unit: tsp }
    - { name: mint, amount: 30, unit: g, note: 'Spearmint sprigs, plus more to garnish' }
    - { name: sugar, amount: 55, unit: g }
    - { name: hot water, amount: 850, unit: ml, note: Boiling }
  steps:
    - Pour a small glass of the hot water over the tea in a stovetop teapot. After 1 minute, pour off this golden first infusion and save it.
    - Swirl the leaves with another glass of water and throw that murky one away.
    - Return the saved glass to the pot with the remaining water and simmer for 3 minutes.
    - Off the heat, add the sugar and push the mint completely under, since exposed leaves blacken. Steep for 4 minutes.
    - Pour a glass and tip it back three times to mix, then serve from high above the glasses, over a fresh sprig.
  servingTip: Bring it on a tray with almond pastries, and expect everyone to take more than one glass.
  info: In Morocco no visit or bargain is complete without it. The high pour raises a collar of foam that shows the tea was properly made. Use spearmint, as peppermint makes it taste medicinal.
  illustrationSpec:
    colors: ['#E5C458', '#C0922C']
    texture: clear
    garnishes: [mint]
    inclusions: [mint]
    effects: [steam]

- id: turkish-tea
  name: Turkish Tea
  aliases: [Çay]
  sourceId: traditional
  tags: [Regional, Leaf tea, Hot, Breakfast, Classic]
  glass: Tea glass
  servings: 8
  prepMinutes: 25
  ingredients:
    - { name: black tea, amount: 24, unit: g, note: Turkish Rize tea if possible }
    - { name: water, amount: 1200, unit: ml }
    - { name: sugar cube, amount: 8, unit: piece, note: To serve, isOptional: true }
  steps:
    - Put the water in the bottom of a double teapot and the dry black tea in the top, where it warms as the water comes to a boil.
    - Pour about a third of the boiling water onto the leaves and restack the pots.
    - Keep the lower one at a murmur for 15 minutes. The tea is ready when the leaves have sunk.
    - Fill each tulip glass a third of the way from the top pot and dilute from the bottom one.
    - Serve with a sugar cube on the saucer and never with milk.
  servingTip: Hold the glass by its rim and keep it coming through a breakfast of simit, white cheese and tomatoes.
  info: Two pots let each person have it koyu, dark, or açık, light. The ideal color is a clear red that Turks call rabbit's blood. A teapot set over a saucepan works if you have no çaydanlık.
  illustrationSpec:
    colors: ['#CE4E1C', '#8C220E']
    texture: clear
    effects: [steam]

- id: persian-tea
  name: Persian Tea
  sourceId: traditional
  tags: [Regional, Leaf tea, Floral, Hot]
  glass: Tea glass
  servings: 6
  prepMinutes: 18
  ingredients:
    - { name: black tea, amount: 3, unit: tbsp, note: Long leaf }
    - { name: cardamom pods, amount: 3, unit: piece, note: Cracked }
    - { name: dried rose petals, amount: 2, unit: tsp, note: Plus more to garnish }
    - { name: water, amount: 1000, unit: ml }
    - { name: sugar cube, amount: 6, unit: piece, note: To serve, isOptional: true }
  steps:
    - Boil the water in a kettle. Put the black tea, cardamom and rose petals in a china pot and add about half of it.
    - Sit the pot on the open kettle over low heat and let it brew in the steam for 10 minutes, without ever boiling.
    - Pour one glass, hold it to the light to check for a deep amber red, and return it to the pot.
    - Half fill the glasses through a strainer and top up from the kettle. Float a few rose petals on each and pass the sugar cubes.
  servingTip: Hold a sugar cube between your teeth and sip the tea through it, or have a date instead.
  info: Iranians serve tea in glass so that its color can be judged. The cardamom and rose should be no more than a scent, and for guests a little saffron often goes in too.
  illustrationSpec:
    colors: ['#D4642A', '#9A3014']
    texture: clear
    dusting: rose-petals
    effects: [steam]

- id: russian-tea-with-jam
  name: Russian Tea with Jam
  aliases: [Chai s Varenyem]
  sourceId: traditional
  tags: [Regional, Leaf tea, Berry, Hot, Winter]
  glass: Glass mug
  servings: 4
  prepMinutes: 12
  ingredients:
    - { name: black tea, amount: 14, unit: g }
    - { name: raspberry jam, amount: 80, unit: g, note: 'Runny, with whole fruit' }
    - { name: water, amount: 950, unit: ml }
    - { name: lemon, amount: 4, unit: slice, note: To serve, isOptional: true }
  steps:
    - Boil the water and pour a quarter of it over the black tea in a small, scalded pot.
    - Cover with a towel for 7 minutes to make the concentrate, called zavarka.
    - Strain an equal share into each glass and fill up with the remaining water, brought back to a boil.
    - Add a lemon slice, and give everyone a little dish of the jam to take by the spoonful between sips.
  servingTip: Crowd the table with sushki, spice cookies and candies, since tea with nothing to eat is thought inhospitable.
  info: A samovar holds only hot water, with the pot of concentrate keeping warm on top. The proper preserve is varenye, whole berries in syrup, and sour cherry is as traditional as raspberry.
  illustrationSpec:
    colors: ['#C85A24', '#862616']
    texture: clear
    garnishes: [lemon-wheel]
    effects: [steam]

- id: kashmiri-kahwa
  name: Kashmiri Kahwa
  aliases: [Kehwa]
  sourceId: traditional
  tags: [Regional, Spiced, Nutty, Hot, Winter]
  glass: Teacup
  servings: 3
  prepMinutes: 13
  ingredients:
    - { name: green tea, amount: 1.5, unit: tsp }
    - { name: saffron, amount: 10, unit: piece, note: Threads }
    - { name: almonds, amount: 15, unit: g, note: Blanched and slivered }
    - { name: cardamom pods, amount: 4, unit: piece, note: Crushed }
    - { name: cinnamon stick, amount: 1, unit: piece, note: Small }
    - { name: sugar, amount: 4, unit: tsp }
    - { name: water, amount: 560, unit: ml }
  steps:
    - Rub the saffron into a spoonful of the water and set it aside to bleed.
    - Simmer the cardamom, cinnamon and sugar in the rest of the water for 5 minutes.
    - Take the pan off the heat, add the green tea and cover for 2 minutes.
    - Strain, stir in the saffron with its liquid, and pour over the almonds in the cups.
  servingTip: It is the customary end to a wazwan feast and does the same service after any rich curry.
  info: Kashmir grows its own saffron and almonds, and this golden tea shows off both. The small amount of leaf is deliberate, as more would turn it brown and bitter.
  illustrationSpec:
    colors: ['#F7C844', '#E59A1E']
    texture: clear
    dusting: saffron
    effects: [steam]

- id: sulaimani
  name: Sulaimani
  aliases: [Malabar Spiced Tea]
  sourceId: traditional
  tags: [Regional, Spiced, Citrus, Hot, After dinner]
  glass: Small glass
  servings: 2
  prepMinutes: 10
  ingredients:
    - { name: black tea, amount: 1, unit: tsp }
    - { name: lime juice, amount: 10, unit: ml }
    - { name: cardamom pods, amount: 2, unit: piece, note: Bruised }
    - { name: ginger, amount: 5, unit: g, note: Bruised }
    - { name: cloves, amount: 2, unit: piece }
    - { name: sugar, amount: 1, unit: tbsp }
    - { name: water, amount: 380, unit: ml }
    - { name: mint, amount: 2, unit: piece, note: 'Small sprigs, to garnish', isOptional: true }
  steps:
    - Boil the cardamom, ginger, cloves and sugar in the water for 4 minutes.
    - Add the black tea, switch off the heat and strain after only 90 seconds.
    - Stir in the lime juice, which lightens it from brown to gold.
    - Pour into glasses and drop in the mint.
  servingTip: In Kozhikode it arrives as a matter of course after biryani.
  info: This milkless tea of Kerala's Malabar coast reflects centuries of trade with Arabia. It should be light enough to read through, with sweet, sour and spice in equal measure.
  illustrationSpec:
    colors: ['#EDAA3E', '#CC741C']
    texture: clear
    garnishes: [mint]
    effects: [steam]

- id: shai-bil-maramiya
  name: Shai bil Maramiya
  aliases: [Sage Tea, Bedouin Tea]
  sourceId: traditional
  tags: [Regional, Leaf tea, Sweet, Hot, Winter]
  glass: Tea glass
  servings: 4
  prepMinutes: 11
  ingredients:
    - { name: black tea, amount: 4, unit: tsp }
    - { name: sage, amount: 1, unit: tbsp, note: Whole dried leaves }
    - { name: sugar, amount: 3, unit: tbsp }
    - { name: water, amount: 700, unit: ml }
    - { name: sage, amount: 4, unit: piece, note: 'Fresh sprigs, to garnish', isOptional: true }
  steps:
    - Bring the water and sugar to a boil in a stovetop kettle.
    - Add the black tea and let it roll for 1 minute.
    - Take the kettle off, push in the sage and close the lid for 4 minutes. Boiled sage tastes of camphor.
    - Strain into small glasses and stand a fresh sage sprig in each.
  servingTip: Have it with warm flatbread, olive oil and za'atar.
  info: Palestinians and Jordanians put mint in their tea in summer and sage in winter. The wild, silvery sage sold in Middle Eastern groceries is sweeter than the kitchen kind, and powdered sage will only make mud.
  illustrationSpec:
    colors: ['#CE7A2C', '#964416']
    texture: clear
    garnishes: [sage]
    effects: [steam]

- id: attaya
  name: Attaya
  aliases: [Senegalese Tea]
  sourceId: traditional
  tags: [Regional, Sweet, Bitter, Hot, Leaf tea]
  glass: Tea glass
  servings: 4
  prepMinutes: 60
  ingredients:
    - { name: gunpowder green tea, amount: 25, unit: g }
    - { name: sugar, amount: 110, unit: g }
    - { name: mint, amount: 15, unit: g }
    - { name: water, amount: 780, unit: ml }
  steps:
    - Simmer the tea in a third of the water in a small metal pot for 10 minutes, then add a quarter of the sugar.
    - Pour some into a small glass and pass it from glass to glass in a long stream, holding them by the rim, until each is half full of foam.
    - Reheat the liquid in the pot, then pour it gently under the foam and serve the first round.
    - Refill the pot with half the remaining water, half the mint and a little more sugar than before. Simmer for 8 minutes, foam and serve.
    - Make the third round in the same way, with all the water, mint and sugar that are left.
  servingTip: Start it after lunch when nobody has anywhere to be, and slurp each glass loudly.
  info: In Senegal and The Gambia the slowness is the purpose, since the waits are for talking. The same leaves give a bitter first glass, a balanced second and a sweet, mild third. Practice the pour with cold water first.
  illustrationSpec:
    colors: ['#B9802C', '#7C4A16']
    texture: clear
    topping: foam
    toppingColor: '#F4E8C6'
    effects: [steam]

- id: tunisian-pine-nut-tea
  name: Tunisian Pine Nut Tea
  aliases: [Thé aux Pignons]
  sourceId: traditional
  tags: [Regional, Nutty, Sweet, Hot, Leaf tea]
  glass: Tea glass
  servings: 4
  prepMinutes: 18
  ingredients:
    - { name: gunpowder green tea, amount: 1, unit: tbsp }
    - { name: pine nuts, amount: 30, unit: g }
    - { name: mint, amount: 12, unit: g }
    - { name: sugar, amount: 45, unit: g }
    - { name: water, amount: 560, unit: ml }
  steps:
    - Warm the pine nuts in a dry pan for 2 minutes, until glossy and barely colored.
    - Rinse the tea in a strainer, then simmer it with the water and sugar for 7 minutes, until dark amber.
    - Add the mint, cover and leave off the heat for 3 minutes.
    - Strain into small glasses and float a generous spoonful of the nuts on each.
  servingTip: Catch a few nuts with every sip, ideally at sunset on a terrace like those of Sidi Bou Said.
  info: Tunisians cook their mint tea darker than Moroccans do, and the buttery nuts soften its edge. Fresh, skinned almonds take their place when in season.
  illustrationSpec:
    colors: ['#D49C3A', '#A0641E']
    texture: clear
    dusting: nuts
    garnishes: [mint]
    effects: [steam]

- id: yerba-mate
  name: Yerba Mate
  aliases: [Chimarrão, Mate]
  sourceId: traditional
  tags: [Regional, Bitter, Green, Hot, Classic]
  glass: Gourd
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: yerba mate, amount: 35, unit: g }
    - { name: water, amount: 600, unit: ml }
  steps:
    - Set a splash of the water aside. Heat the rest to 75°C (165°F) and put it in a thermos.
    - Fill the gourd two-thirds full of yerba mate, cover it with your palm and shake it upside down to bring the dust to the top.
    - Right it slowly, so that the leaves lie in a slope. Pour the cool splash into the hollow and wait 1 minute.
    - Plant the bombilla, the metal straw, in the wet spot and do not move it again.
    - Pour a little hot water beside the straw, sip until it gurgles and refill, keeping the top of the slope dry for later.
  servingTip: When sharing, drain the gourd and hand it back to the pourer; saying gracias means you want no more.
  info: Argentines and Uruguayans carry mate everywhere, and southern Brazil's chimarrão uses a greener, powdery grind. Boiling water ruins the leaves and scalds through the straw. A thermos holds as much caffeine as a few coffees.
  illustrationSpec:
    colors: ['#A2AE50', '#6E8030']
    texture: speckled
    effects: [steam, straw]

- id: mate-cocido
  name: Mate Cocido
  aliases: [Cocido Quemado]
  sourceId: traditional
  tags: [Regional, Smoky, Hot, Breakfast]
  glass: Mug
  servings: 3
  prepMinutes: 12
  ingredients:
    - { name: yerba mate, amount: 22, unit: g }
    - { name: sugar, amount: 45, unit: g }
    - { name: water, amount: 780, unit: ml }
    - { name: milk, amount: 120, unit: ml, note: Warm, isOptional: true }
  steps:
    - Stir the yerba mate and sugar in a deep, dry pan over medium heat for 3 minutes, until the sugar browns and the leaves begin to smoke.
    - Stand back and pour in nearly all the water. The caramel will hiss and harden.
    - Stir until it dissolves, and take the pan off just as the foam rises toward a boil.
    - Add the last of the water, cold, and wait 2 minutes for the leaves to drop.
    - Strain finely into mugs and add the milk if you like.
  servingTip: Breakfast in Paraguay is a mug of this and a warm, cheesy chipa.
  info: Argentina's mate cocido is a plain infusion, often from a bag, but Paraguayans scorch the leaves with sugar first, traditionally with a live coal. That turns the grassy taste to smoke and toffee.
  illustrationSpec:
    colors: ['#A67C34', '#664418']
    texture: cloudy
    effects: [steam]

- id: eight-treasure-tea
  name: Eight Treasure Tea
  aliases: [Babao Cha]
  sourceId: traditional
  tags: [Regional, Fruity, Floral, Hot]
  glass: Tea bowl
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: jasmine tea, amount: 1, unit: tsp }
    - { name: jujubes, amount: 8, unit: g }
    - { name: dried longan, amount: 6, unit: g }
    - { name: goji berries, amount: 1, unit: tsp }
    - { name: raisins, amount: 1, unit: tsp }
    - { name: dried chrysanthemum, amount: 2, unit: piece }
    - { name: walnuts, amount: 5, unit: g }
    - { name: rock sugar, amount: 10, unit: g }
    - { name: hot water, amount: 220, unit: ml, note: Plus more for refills }
  steps:
    - Tear the jujubes open and put them in a large lidded cup with the jasmine tea, longan, goji berries, raisins and walnuts.
    - Set the rock sugar and chrysanthemum on top and pour in the hot water at 90°C (195°F).
    - Cover for 4 minutes, then sweep the lid across the surface a few times to stir.
    - Sip with the lid tilted to hold everything back, refilling whenever the cup runs low.
  servingTip: Make one cup last a whole meal of lamb or hand-pulled noodles, and eat the plumped fruit at the end.
  info: Hui Muslim families in northwest China welcome guests with this, and the eight ingredients vary by house. Each refill tastes different, as the tea fades and the sugar and fruit take over.
  illustrationSpec:
    colors: ['#F0C866', '#D8963A']
    texture: clear
    dusting: nuts
    effects: [steam]

- id: lei-cha
  name: Lei Cha
  aliases: [Hakka Pounded Tea]
  sourceId: traditional
  tags: [Regional, Nutty, Green, Hot, Plant-based]
  glass: Tea bowl
  servings: 2
  prepMinutes: 25
  ingredients:
    - { name: green tea, amount: 1, unit: tbsp }
    - { name: peanuts, amount: 30, unit: g, note: 'Roasted, unsalted' }
    - { name: sesame seeds, amount: 25, unit: g, note: Toasted }
    - { name: pumpkin seeds, amount: 20, unit: g }
    - { name: sugar, amount: 4, unit: tsp }
    - { name: hot water, amount: 400, unit: ml }
    - { name: matcha, amount: 1, unit: tsp, note: For a greener bowl, isOptional: true }
  steps:
    - Grind the dry green tea to a powder in a large mortar, a ridged one if you have it.
    - Add the sesame seeds, saving a pinch, then the pumpkin seeds and peanuts, crushing each before the next goes in.
    - Keep circling the pestle for about 15 minutes, until the oil comes out and the paste shines.
    - Work in the sugar and matcha, then the hot water, a little at first and then the rest.
    - Ladle into bowls and sprinkle with the saved sesame.
  servingTip: Take turns at the pestle, and top each bowl with puffed rice to make a snack of it.
  info: Lei means to grind. This sweet version is the one served in Hakka towns in Taiwan such as Beipu, while the older kind is salty, full of herbs and poured over rice. A spice grinder does the job in a minute.
  illustrationSpec:
    colors: ['#C2C884', '#9CA85A']
    texture: speckled
    dusting: seeds
    effects: [steam]

- id: zimowa-herbata
  name: Zimowa Herbata
  aliases: [Polish Winter Tea]
  sourceId: traditional
  tags: [Regional, Winter, Spiced, Fruity, Hot]
  glass: Glass mug
  servings: 1
  prepMinutes: 11
  ingredients:
    - { name: black tea, amount: 1.5, unit: tsp }
    - { name: orange, amount: 2, unit: slice, note: Scrubbed }
    - { name: raspberry syrup, amount: 22.5, unit: ml }
    - { name: cloves, amount: 4, unit: piece }
    - { name: ginger, amount: 8, unit: g, note: Sliced }
    - { name: cinnamon stick, amount: 1, unit: piece }
    - { name: hot water, amount: 300, unit: ml, note: Boiling }
    - { name: rosemary, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Put the ginger and cinnamon in a big glass mug with the black tea in an infuser, and pour on the hot water.
    - Cover for 4 minutes while you stud the orange slices with the cloves.
    - Take out the tea, slide in the orange and leave for 2 minutes more.
    - Pour in the raspberry syrup, let it pool at the bottom and add the rosemary.
  servingTip: Wrap cold hands around it, with a slice of szarlotka apple cake on the way.
  info: Nearly every café in Poland chalks up its own winter tea from November on. Raspberry syrup in tea is the old home habit at the heart of it, so use one made from real fruit.
  illustrationSpec:
    colors: ['#DE7A30', '#A82430']
    texture: clear
    garnishes: [cinnamon-stick, rosemary]
    inclusions: [orange, ginger]
    effects: [steam]

- id: koshary-tea
  name: Koshary Tea
  aliases: [Egyptian Tea]
  sourceId: traditional
  tags: [Regional, Leaf tea, Sweet, Hot]
  glass: Small glass
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: black tea, amount: 1, unit: tsp, note: Fine tea dust }
    - { name: sugar, amount: 2, unit: tsp }
    - { name: water, amount: 190, unit: ml }
    - { name: mint, amount: 1, unit: piece, note: Sprig, isOptional: true }
  steps:
    - Spoon the black tea and sugar directly into a heatproof glass.
    - Boil the water hard, pour it in and stir noisily.
    - Leave for 3 minutes, until the dust lies on the bottom and the tea above is clear red.
    - Dunk the mint in by its stem and drink without straining.
  servingTip: Cairo's coffeehouses bring it on a tin tray with a glass of cold water, most of all after lunch.
  info: Northern Egypt's everyday tea shares only its name with the lentil and pasta dish. It counts as light next to the south's long-boiled saiidi tea. The contents of a tea bag are just the right grade.
  illustrationSpec:
    colors: ['#CB5A20', '#6E200C']
    texture: clear
    garnishes: [mint]
    effects: [steam]

- id: tashkent-tea
  name: Tashkent Tea
  aliases: [Uzbek Lemon Tea]
  sourceId: traditional
  tags: [Regional, Citrus, Leaf tea, Hot]
  glass: Tea bowl
  servings: 4
  prepMinutes: 12
  ingredients:
    - { name: green tea, amount: 2, unit: tsp }
    - { name: black tea, amount: 2, unit: tsp }
    - { name: lemon, amount: 60, unit: g, note: Sliced and seeded }
    - { name: rock sugar, amount: 45, unit: g, note: 'Finely crushed, Uzbek navat if possible' }
    - { name: water, amount: 850, unit: ml }
    - { name: mint, amount: 2, unit: piece, note: Sprigs, isOptional: true }
  steps:
    - Press the lemon slices against the rock sugar in a bowl until the juice runs.
    - Scrape it all into a warm teapot with the green tea, black tea and mint.
    - Add the water at 90°C (195°F) and steep for 5 minutes.
    - Pour a bowlful and return it to the pot three times, as Uzbek custom requires, which also dissolves the sugar.
    - Serve in bowls filled less than halfway.
  servingTip: Pour it after plov, a little at a time; a brimming bowl hints that the guest should leave.
  info: Despite the name, this is mainly a staple of Uzbek restaurants abroad. Black tea gives it body and green tea freshness. Fish out the lemon if the pot will stand, before its pith turns the tea bitter.
  illustrationSpec:
    colors: ['#EFBC4E', '#D48C28']
    texture: clear
    garnishes: [lemon-wheel]
    inclusions: [mint]
    effects: [steam]
