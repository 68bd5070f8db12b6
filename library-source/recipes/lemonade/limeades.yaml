- id: classic-limeade
  name: Classic Limeade
  sourceId: traditional
  tags: [Limeade, Classic, Refreshing, Summer, Kid-friendly]
  glass: Pitcher
  servings: 6
  prepMinutes: 20
  ingredients:
    - { name: lime, amount: 450, unit: g, note: 'Scrubbed, plus slices to garnish' }
    - { name: sugar, amount: 170, unit: g }
    - { name: hot water, amount: 180, unit: ml }
    - { name: water, amount: 1020, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: mint, amount: 3, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Grate the green zest from a quarter of the limes and stir it into the hot water with the sugar. Leave for 10 minutes.
    - Meanwhile, roll all of the limes firmly under your palm, halve them and squeeze.
    - Strain the syrup and juice into a pitcher and add the cold water.
    - Drop in ice, the lime slices and the mint just before it goes to the table.
  servingTip: Make it for fajita night, and on the same day, since lime juice turns bitter overnight.
  info: Limes are about as acidic as lemons but have less sugar and a greener, more piercing aroma. Ones that are starting to yellow are ripe and give the most juice.
  illustrationSpec:
    colors: ['#F0F8D4', '#D0E894']
    texture: cloudy
    ice: cubed
    garnishes: [lime-wheel, mint]
    inclusions: [lime]

- id: cherry-limeade
  name: Cherry Limeade
  sourceId: traditional
  tags: [Limeade, Classic, Sparkling, Fruity, Kid-friendly]
  glass: Pint
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: tart cherry juice, amount: 45, unit: ml }
    - { name: lime, amount: 50, unit: g, note: Cut into wedges }
    - { name: lemon-lime soda, amount: 180, unit: ml, note: Chilled }
    - { name: maraschino cherries, amount: 20, unit: g, note: With some of their syrup }
    - { name: crushed ice, unit: to_taste }
  steps:
    - Squeeze the lime wedges into a big glass, and let a couple of them fall in.
    - Add the cherry juice and the syrup from the maraschino cherries.
    - Fill three-quarters of the way with crushed ice, pour in the soda and poke the straw up and down to mix.
    - Set the cherries on the ice.
  servingTip: Have it with tater tots, and crunch the pink ice when the drink is gone.
  info: Drive-ins across Oklahoma, Texas and the South build their limeade on soda and soft pellet ice. Tart juice gives this one some real fruit behind the candy flavor.
  illustrationSpec:
    colors: ['#FA8390', '#D91C3D']
    texture: clear
    ice: crushed
    garnishes: [cherry, lime-wedge]
    inclusions: [lime]
    effects: [bubbles, straw]

- id: brazilian-lemonade
  name: Brazilian Lemonade
  aliases: [Limonada Suíça, Swiss Lemonade]
  sourceId: traditional
  tags: [Limeade, Creamy, Regional, Summer, Kid-friendly]
  glass: Highball
  servings: 4
  prepMinutes: 10
  ingredients:
    - { name: lime, amount: 200, unit: g, note: 'Smooth and thin-skinned, plus slices to garnish' }
    - { name: sweetened condensed milk, amount: 90, unit: ml }
    - { name: sugar, amount: 50, unit: g }
    - { name: water, amount: 840, unit: ml, note: Very cold }
    - { name: ice, unit: to_taste }
  steps:
    - Scrub the limes, trim the ends and quarter them lengthwise. Slice the white spine off each quarter.
    - Pulse them, peel on, with the water and sugar for 10 seconds in all. Any longer and the drink will be bitter.
    - Strain, throw away the pulp and rinse the blender.
    - Return the liquid with the condensed milk and a handful of ice, and blend for 15 seconds, until foamy.
    - Pour over more ice and garnish with lime.
  servingTip: Have the glasses and the pão de queijo ready first, because it is at its best for only ten minutes.
  info: It is made with limes, and Brazilians call it Swiss. The peel gives it a perfume that juice alone cannot, and the condensed milk cushions the bitterness that comes along with it.
  illustrationSpec:
    colors: ['#FAFCEC', '#E4F0C2']
    texture: creamy
    ice: cubed
    topping: foam
    garnishes: [lime-wheel]
    effects: [straw]

- id: agua-de-limon-con-chia
  name: Agua de Limón con Chía
  aliases: [Chia Fresca]
  sourceId: traditional
  tags: [Limeade, Agua fresca, Regional, Refreshing]
  glass: Jar
  servings: 4
  prepMinutes: 30
  ingredients:
    - { name: lime juice, amount: 105, unit: ml }
    - { name: chia seeds, amount: 2, unit: tbsp }
    - { name: sugar, amount: 80, unit: g }
    - { name: water, amount: 1020, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 4, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Dissolve the sugar in the water, then keep it spinning while you sprinkle in the chia seeds.
    - Stir again after 5 minutes to break up any clumps, and leave for 20 minutes more, until the seeds hang suspended.
    - Add the lime juice last, as the seeds swell better without it.
    - Ladle over ice and add the lime slices.
  servingTip: Pour it with the midday meal, giving the pitcher a stir before every glass.
  info: Chia was a staple crop in Mexico long before the Spanish brought limes. The seeds have no flavor, only a slippery pop. Always let them soak fully, because dry ones can swell after they are swallowed.
  illustrationSpec:
    colors: ['#EFF6D2', '#D3E59B']
    texture: cloudy
    ice: cubed
    garnishes: [lime-wheel]
    inclusions: [seeds]
    effects: [straw]

- id: papelon-con-limon
  name: Papelón con Limón
  aliases: [Aguapanela con Limón]
  sourceId: traditional
  tags: [Limeade, Regional, Sweet, Make ahead, Kid-friendly]
  glass: Tumbler
  servings: 5
  prepMinutes: 55
  ingredients:
    - { name: panela, amount: 160, unit: g }
    - { name: lime juice, amount: 120, unit: ml }
    - { name: water, amount: 1140, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 5, unit: piece, note: 'Wedges, to garnish', isOptional: true }
  steps:
    - Wrap the panela in a towel and break it with a hammer or a pestle. It is too hard to cut safely.
    - Warm the pieces in a third of the water for 10 minutes, prodding until they melt.
    - Strain into the remaining water and chill for 40 minutes.
    - Stir in the lime juice and serve over as much ice as the glasses will hold, with the lime wedges.
  servingTip: It is the usual drink with arepas, cachapas or a beachside empanada.
  info: Unrefined cane sugar is papelón in Venezuela and panela in Colombia, where the same drink is also taken hot. It looks like iced tea and tastes of toffee and lime.
  illustrationSpec:
    colors: ['#D69A4A', '#9F5D20']
    texture: cloudy
    ice: cubed
    garnishes: [lime-wedge]
    effects: [straw]

- id: nimbu-pani
  name: Nimbu Pani
  aliases: [Shikanji, Shikanjvi]
  sourceId: traditional
  tags: [Limeade, Spiced, Regional, Summer, Kid-friendly]
  glass: Highball
  servings: 2
  prepMinutes: 6
  ingredients:
    - { name: lime juice, amount: 60, unit: ml }
    - { name: black salt, amount: 0.25, unit: tsp }
    - { name: ground cumin, amount: 0.25, unit: tsp, note: Roasted }
    - { name: sugar, amount: 3, unit: tbsp }
    - { name: water, amount: 480, unit: ml, note: Cool }
    - { name: mint, amount: 6, unit: piece, note: Leaves, isOptional: true }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 2, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Put the sugar and water in a pitcher and pour them back and forth between it and a second one until the sugar has vanished.
    - Add the lime juice, black salt and cumin and pour across twice more.
    - Tear the mint into the glasses, add a little ice and fill them. Garnish with the lime slices.
  servingTip: Have it waiting for children coming in from school or cricket.
  info: The name is simply "lime water," India's everyday answer to the heat. In the north, the spiced version goes by shikanji. The small, yellow nimbu is closest to a Key lime, but any lime or lemon will serve.
  illustrationSpec:
    colors: ['#F6F5D2', '#E2DFA0']
    texture: cloudy
    ice: cubed
    garnishes: [lime-wheel]
    inclusions: [mint]

- id: chanh-muoi
  name: Chanh Muối
  aliases: [Salted Limeade]
  sourceId: traditional
  tags: [Limeade, Savory, Regional, Refreshing]
  glass: Highball
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: salted lime, amount: 20, unit: g }
    - { name: sugar, amount: 2, unit: tbsp }
    - { name: lime juice, amount: 10, unit: ml }
    - { name: water, amount: 210, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Lift the salted lime from its brine with a clean fork and flick out the seeds.
    - Mash it with the sugar in a glass for 30 seconds, until the flesh has dissolved and the rind is in rags.
    - Stir in the water and lime juice, and taste. If it is too salty, add more water rather than more sugar.
    - Fill with ice, leaving the rind in the glass.
  servingTip: Drink it with grilled pork and broken rice, and nibble the rind at the end.
  info: Vietnamese households pack limes in brine and leave the jars in the sun for months. The drink is salty, sweet and mellow, with a deep taste of peel. In cool weather it is made with hot water and honey.
  illustrationSpec:
    colors: ['#F5F0C8', '#DDD088']
    texture: cloudy
    ice: cubed
    inclusions: [lime]
    effects: [straw]

- id: calamansi-juice
  name: Calamansi Juice
  aliases: [Filipino Lemonade]
  sourceId: traditional
  tags: [Limeade, Citrus, Regional, Tropical, Kid-friendly]
  glass: Collins
  servings: 4
  prepMinutes: 15
  ingredients:
    - { name: calamansi, amount: 380, unit: g, note: Plus a few to garnish }
    - { name: simple syrup, amount: 165, unit: ml }
    - { name: water, amount: 780, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
  steps:
    - Cut a cap off the stem end of each calamansi rather than halving it, so that the knife misses the bitter seeds.
    - Pinch each fruit over a strainer set on a pitcher.
    - Stir in the water and simple syrup.
    - Pour over ice and float a few halved calamansi in each glass.
  servingTip: Set it beside pancit, lumpia or crisp pork belly.
  info: The Philippines' everyday citrus is the size of a large marble and is orange inside even when the skin is green. It is as sour as lime, with the scent of a tangerine. Frozen unsweetened juice is a good substitute.
  illustrationSpec:
    colors: ['#FEF1AE', '#F9D45C']
    texture: cloudy
    ice: cubed
    inclusions: [lime]
    effects: [straw]

- id: limau-asam-boi
  name: Limau Asam Boi
  aliases: [Sour Plum Limeade]
  sourceId: traditional
  tags: [Limeade, Sour, Savory, Regional]
  glass: Glass mug
  servings: 1
  prepMinutes: 15
  ingredients:
    - { name: calamansi, amount: 70, unit: g, note: Halved }
    - { name: salted dried plums, amount: 6, unit: g }
    - { name: sugar, amount: 5, unit: tsp }
    - { name: hot water, amount: 45, unit: ml }
    - { name: water, amount: 165, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
  steps:
    - Soak the salted plums with the sugar in the hot water for 10 minutes, right in the mug.
    - Jab the softened plums with a spoon until the flesh starts to leave the pits.
    - Squeeze in the calamansi through a strainer and add a couple of the spent skins.
    - Stir in the cold water and fill with ice.
  servingTip: It cuts through char kway teow or curry laksa; suck on the plum afterward, minding the pit.
  info: A standard order in Malaysian coffee shops and hawker centers. The plums go on releasing salt and a licorice-like sweetness, so the last sip is quite different from the first.
  illustrationSpec:
    colors: ['#F3F0B4', '#DCC873']
    texture: cloudy
    ice: cubed
    inclusions: [lime]
    effects: [straw]

- id: jamaican-limeade
  name: Jamaican Limeade
  aliases: [Jamaican Lemonade]
  sourceId: traditional
  tags: [Limeade, Spiced, Regional, Kid-friendly]
  glass: Jar
  servings: 4
  prepMinutes: 20
  ingredients:
    - { name: lime juice, amount: 120, unit: ml }
    - { name: demerara sugar, amount: 120, unit: g }
    - { name: ginger, amount: 12, unit: g, note: Finely grated }
    - { name: water, amount: 960, unit: ml, note: At room temperature }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 4, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Stir the sugar into the water with a big spoon for 3 minutes, until you cannot hear crystals scraping the pitcher.
    - Add the ginger and lime juice and let it steep for 10 minutes.
    - Strain over big chunks of ice and put a slice of lime in each jar.
  servingTip: Mix it for Sunday dinner, with brown stew chicken and rice and peas.
  info: Jamaicans call this lemonade, or just "wash," though it is usually made with limes or sour oranges. The island's golden cane sugar gives it a tan color and a light taste of molasses.
  illustrationSpec:
    colors: ['#EDD79C', '#CFA558']
    texture: cloudy
    ice: cubed
    garnishes: [lime-wheel]
    effects: [straw]

- id: honeydew-limeade
  name: Honeydew Limeade
  sourceId: original
  tags: [Limeade, Fruity, Green, Summer, Kid-friendly]
  glass: Can glass
  servings: 4
  prepMinutes: 12
  ingredients:
    - { name: honeydew, amount: 700, unit: g, note: 'Cold flesh, plus slivers to garnish' }
    - { name: lime juice, amount: 105, unit: ml }
    - { name: sugar, amount: 45, unit: g }
    - { name: water, amount: 360, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: mint, amount: 4, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Cube the honeydew, leaving behind the hard, dark layer next to the rind, which tastes of cucumber.
    - Blend with the lime juice and sugar for 40 seconds, until frothy.
    - Let it run through a sieve, then stir in the water.
    - Serve over ice with a sliver of melon and a sprig of mint.
  servingTip: Pour it at brunch, next to prosciutto or anything else salty and cured.
  info: Honeydew is among the sweetest of melons and has almost no acid, so lime transforms it. A ripe one has a creamy yellow rind that feels waxy or even tacky.
  illustrationSpec:
    colors: ['#E4F6C6', '#B2DF8C']
    texture: cloudy
    ice: cubed
    garnishes: [honeydew, mint]
    effects: [straw]

- id: key-lime-cooler
  name: Key Lime Cooler
  sourceId: original
  tags: [Limeade, Sparkling, Dessert, Kid-friendly]
  glass: Rocks
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: Key lime, amount: 70, unit: g, note: Plus a slice to garnish }
    - { name: vanilla syrup, amount: 30, unit: ml }
    - { name: cream of coconut, amount: 15, unit: ml }
    - { name: soda water, amount: 120, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - {
        name: graham crackers,
        amount: 8,
        unit: g,
        note: 'Finely crushed, for the rim',
        isOptional: true,
      }
  steps:
    - Paint the rim of the glass with a dab of the cream of coconut and press it into the cracker crumbs.
    - Halve the Key limes and squeeze them into a shaker. A clean garlic press handles the smallest ones well.
    - Add the vanilla syrup, the remaining cream of coconut and ice, and shake for 12 seconds.
    - Strain over fresh ice, add the soda water without wetting the crumbs and garnish with the lime slice.
  servingTip: Turn the glass as you drink, after conch fritters or a grouper sandwich, to get some crust with every sip.
  info: Florida's famous pie is the model, made light enough for a hot afternoon. Key limes are more acidic and aromatic than the common Persian kind; with those, add a squeeze of lemon.
  illustrationSpec:
    colors: ['#F9FBE2', '#E6EFB2']
    texture: cloudy
    ice: cubed
    rim: crumbs
    garnishes: [lime-wheel]
    effects: [bubbles]

- id: kulukki-sarbath
  name: Kulukki Sarbath
  sourceId: traditional
  tags: [Limeade, Spicy, Regional, Refreshing]
  glass: Highball
  servings: 1
  prepMinutes: 20
  ingredients:
    - { name: lime, amount: 65, unit: g, note: Quartered }
    - { name: green chili, amount: 3, unit: g, note: Slit lengthwise }
    - { name: basil seeds, amount: 1, unit: tsp }
    - { name: ginger, amount: 3, unit: g, note: Grated }
    - { name: simple syrup, amount: 37.5, unit: ml }
    - { name: water, amount: 165, unit: ml }
    - { name: salt, unit: to_taste }
    - { name: crushed ice, unit: to_taste }
  steps:
    - Soak the basil seeds in the water for 15 minutes, until they are fully swollen and gray.
    - Squeeze the lime into a shaker, drop in one of the quarters and add the chili, ginger, simple syrup and a pinch of salt.
    - Add the seeds with their water and a scoop of crushed ice.
    - Shake furiously for 20 seconds and pour it all into a glass, with the chili on top.
  servingTip: Drink it with banana fritters, and pull the chili out once it is hot enough for you.
  info: Kulukki means "shaken" in Malayalam, and Kerala's roadside vendors make a show of it, flipping and catching the glass. The chili is only slit, so it gives more aroma than burn.
  illustrationSpec:
    colors: ['#F3F6CC', '#DBE594']
    texture: cloudy
    ice: crushed
    garnishes: [green-chili]
    inclusions: [seeds, lime]

- id: sugarcane-limeade
  name: Sugarcane Limeade
  aliases: [Nước Mía]
  sourceId: traditional
  tags: [Limeade, Juice, Regional, Tropical, Kid-friendly]
  glass: Tumbler
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: sugarcane juice, amount: 240, unit: ml, note: 'Fresh or thawed, very cold' }
    - { name: calamansi, amount: 30, unit: g, note: 'Or lime, plus a slice to garnish' }
    - { name: ice, unit: to_taste }
  steps:
    - Halve and seed the calamansi, then crush it in a shaker, skin and all, as the rollers of a cane press would.
    - Add the sugarcane juice and a few ice cubes and shake for 8 seconds to raise a froth.
    - Strain into a tumbler packed with ice and add the slice of citrus.
  servingTip: Grab a bánh mì to go with it, and drink up before the juice darkens.
  info: Vietnamese street stalls feed a small citrus fruit through the press along with the cane, which lifts its grassy sweetness. Frozen juice is much closer to fresh than canned. It spoils quickly once thawed.
  illustrationSpec:
    colors: ['#E6EBA6', '#C2CC66']
    texture: cloudy
    ice: cubed
    topping: foam
    toppingColor: '#F6F8DC'
    garnishes: [lime-wheel]
    effects: [straw]
