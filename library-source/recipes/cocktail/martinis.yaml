- id: dry-martini
  name: Dry Martini
  aliases: [Gin Martini]
  sourceId: iba
  tags: [Spirit-forward, Classic, Aperitif]
  glass: Martini
  servings: 1
  prepMinutes: 12
  ingredients:
    - { name: gin, amount: 60, unit: ml }
    - { name: dry vermouth, amount: 10, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: green olive, amount: 1, unit: piece, note: To garnish, isOptional: true }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, if preferred', isOptional: true }
  steps:
    - Freeze a martini glass for 10 minutes.
    - Pour the vermouth and gin into a mixing glass and add ice cubes straight from the freezer until they stand well above the liquid.
    - Stir smoothly for 30 seconds, keeping the spoon against the wall so that no air gets in.
    - Strain into the frosted glass. Add the olive for a savory drink, or the oil of a lemon twist for a brighter one.
  servingTip: Hold it by the stem and drink it while it is still very cold, ideally with oysters.
  info: A good one is clear, silky and scented with juniper. Most bad ones come from stale vermouth, which is wine and lasts only a month or two in the refrigerator once opened.
  illustrationSpec:
    colors: ['#F6F9EE', '#E4EDD5']
    texture: clear
    garnishes: [olive]

- id: vesper
  name: Vesper
  aliases: [Vesper Martini]
  sourceId: iba
  tags: [Spirit-forward, Classic, Aperitif]
  glass: Coupe
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: gin, amount: 45, unit: ml }
    - { name: vodka, amount: 15, unit: ml }
    - { name: Lillet Blanc, amount: 7.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Peel, to garnish', isOptional: true }
  steps:
    - Cut a large, thin piece of lemon peel, taking as little white pith as possible.
    - Shake the gin, vodka and Lillet Blanc with ice for 15 seconds.
    - Fine-strain into a chilled coupe, where the haze will soon clear, and twist the peel into it.
  servingTip: Have food within reach, such as smoked salmon on toast, because this is almost all spirit.
  info: James Bond dictates the recipe in Ian Fleming's 1953 novel Casino Royale. The Kina Lillet he asks for is no longer made, and some bartenders use Cocchi Americano for a stronger note of quinine.
  illustrationSpec:
    colors: ['#FCFBEC', '#F3EFC9']
    texture: clear
    garnishes: [lemon-twist]

- id: martinez
  name: Martinez
  sourceId: iba
  tags: [Spirit-forward, Classic, Herbal]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: London dry gin, amount: 45, unit: ml }
    - { name: sweet vermouth, amount: 45, unit: ml }
    - { name: maraschino liqueur, amount: 1, unit: tsp }
    - { name: orange bitters, amount: 2, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Put the maraschino liqueur and orange bitters in a mixing glass, then the vermouth and gin.
    - Stir with ice for 30 seconds, until the mixture loses its syrupy look.
    - Strain into a chilled coupe and squeeze the lemon twist over it to lift the sweetness.
  servingTip: Make it for a Manhattan drinker who is curious about gin, with aged Gouda on the side.
  info: In print by the 1880s, this amber forerunner of the Martini is rich and gently spiced. Old Tom gin brings it closer to the period and makes it rounder still.
  illustrationSpec:
    colors: ['#D58346', '#A34A22']
    texture: clear
    garnishes: [lemon-twist]

- id: tuxedo
  name: Tuxedo
  sourceId: iba
  tags: [Spirit-forward, Classic, Herbal, Aperitif]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: Old Tom gin, amount: 30, unit: ml }
    - { name: dry vermouth, amount: 30, unit: ml }
    - { name: maraschino liqueur, amount: 0.5, unit: tsp }
    - { name: absinthe, amount: 0.25, unit: tsp }
    - { name: orange bitters, amount: 3, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Use kitchen measuring spoons to add the maraschino liqueur and absinthe to a mixing glass, as both are easy to overdo.
    - Pour in the Old Tom gin, vermouth and orange bitters, and stir with ice for 25 seconds.
    - Strain over the cherry in a cold Nick and Nora glass and finish with the lemon twist.
  servingTip: Its trace of anise makes it a fine opener for a dinner of mussels or fish stew.
  info: This is a Martini as they were made around 1900, half vermouth and seasoned with dashes. Another drink of the same name uses gin and dry sherry, so say which you mean when you order.
  illustrationSpec:
    colors: ['#FBF7DE', '#EFE5B2']
    texture: clear
    garnishes: [cherry, lemon-twist]

- id: hanky-panky
  name: Hanky Panky
  sourceId: iba
  tags: [Spirit-forward, Classic, Bitter, After dinner]
  glass: Coupe
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: London dry gin, amount: 45, unit: ml }
    - { name: sweet vermouth, amount: 45, unit: ml }
    - { name: fernet, amount: 7.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Combine the gin and sweet vermouth in a mixing glass and add the fernet last, measured exactly.
    - Fill with ice and stir for 30 seconds.
    - Strain into a chilled coupe and wring the orange twist firmly over it, since the oil tames the menthol.
  servingTip: Pour it late in the evening with a few pieces of chocolate-dipped orange peel.
  info: Ada Coleman, head bartender at the Savoy in London, made it for the actor Charles Hawtrey, whose delighted remark gave it the name. It starts sweet and ends cool, minty and bitter.
  illustrationSpec:
    colors: ['#B96535', '#7C3319']
    texture: clear
    garnishes: [orange-twist]

- id: angel-face
  name: Angel Face
  sourceId: iba
  tags: [Spirit-forward, Classic, Fruity, After dinner]
  glass: Coupe
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: gin, amount: 30, unit: ml }
    - { name: apricot liqueur, amount: 30, unit: ml }
    - { name: calvados, amount: 30, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: apple, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Measure the gin, apricot liqueur and calvados into a shaker.
    - Shake with ice for a long 20 seconds, because melted ice is the only thing here that is not alcohol.
    - Fine-strain into a cold coupe and add the apple slice, cut at the last moment.
  servingTip: Serve it with the cheese course, especially a ripe Camembert.
  info: Apricot and baked apple make this Savoy-era drink taste far milder than it is. Choose a liqueur made from real fruit and a sharp, dry gin, as there is no citrus to correct the sweetness.
  illustrationSpec:
    colors: ['#F9D68A', '#EBA945']
    texture: clear
    garnishes: [apple]

- id: vodka-martini
  name: Vodka Martini
  aliases: [Vodkatini]
  sourceId: traditional
  tags: [Spirit-forward, Classic, Aperitif]
  glass: Martini
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: vodka, amount: 75, unit: ml }
    - { name: dry vermouth, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Fill a mixing glass with recently made ice, since vodka cannot hide a stale freezer smell.
    - Add the vodka and vermouth and stir for 40 seconds, until the liquid looks thick and oily.
    - Strain into a frozen martini glass and pinch the lemon twist from a hand's height, so that only a light mist lands.
  servingTip: Set out pickles, rye bread and cured fish, as you would for chilled vodka on its own.
  info: With no juniper to lead, this drink is about cold and texture. Shaking it in the manner of James Bond makes it cloudier and lighter, with small shards of ice on top.
  illustrationSpec:
    colors: ['#F6FAFB', '#E1EDF0']
    texture: clear
    garnishes: [lemon-twist]

- id: dirty-martini
  name: Dirty Martini
  sourceId: traditional
  tags: [Spirit-forward, Savory, Classic, Aperitif]
  glass: Martini
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: gin, amount: 60, unit: ml, note: Or vodka }
    - { name: olive brine, amount: 15, unit: ml }
    - { name: dry vermouth, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: green olives, amount: 3, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Pour the olive brine through a fine sieve into a mixing glass, and add the gin and vermouth.
    - Stir with ice for 30 seconds, then taste and add a little more brine if you like it saltier.
    - Strain into a chilled martini glass and lower in the olives on a pick.
  servingTip: It is the steakhouse opener, and just as good with a basket of hot French fries.
  info: Salt mutes the burn of the spirit and makes the drink taste almost like a snack. Take the brine from a refrigerated jar of olives you enjoy eating, and avoid any packed with oil, which leaves a slick.
  illustrationSpec:
    colors: ['#EBEFCB', '#CDD69A']
    texture: cloudy
    garnishes: [olive]

- id: gibson
  name: Gibson
  sourceId: traditional
  tags: [Spirit-forward, Classic, Savory, Aperitif]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: gin, amount: 75, unit: ml }
    - { name: dry vermouth, amount: 15, unit: ml }
    - { name: cocktail onions, amount: 2, unit: piece, note: Chilled }
    - { name: ice, unit: to_taste }
  steps:
    - Spear the cocktail onions and blot them lightly, leaving just a trace of their vinegar.
    - Stir the gin and vermouth over ice in a mixing glass for 35 seconds.
    - Strain into a very cold Nick and Nora glass and slip in the onions.
  servingTip: Eat one onion halfway down and save the other for last, when it has soaked up the gin.
  info: The onion is all that separates it from a Martini, yet it changes the drink, adding a sweet-sour tang that grows as you sip. Use crisp ones, and replace the jar once they turn soft.
  illustrationSpec:
    colors: ['#F8FAF3', '#E7EEDF']
    texture: clear
    garnishes: [onion]

- id: fifty-fifty-martini
  name: Fifty-Fifty Martini
  aliases: [50/50 Martini]
  sourceId: traditional
  tags: [Spirit-forward, Aperitif, Classic, Herbal]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: gin, amount: 45, unit: ml }
    - { name: dry vermouth, amount: 45, unit: ml, note: From a fresh bottle }
    - { name: orange bitters, amount: 1, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Pour the vermouth straight from the refrigerator into a mixing glass, with the gin and orange bitters.
    - Stir with ice for 20 seconds. It is weaker than a dry Martini and needs less water.
    - Strain into a chilled Nick and Nora glass and add a slim lemon twist.
  servingTip: This is the Martini to choose when wine will follow with dinner.
  info: Equal parts was a normal ratio for early dry Martinis, before fashion squeezed the vermouth out. The result is soft and floral, and it rewards a better vermouth more than a better gin.
  illustrationSpec:
    colors: ['#FAF9E2', '#EDEAB8']
    texture: clear
    garnishes: [lemon-twist]

- id: alaska
  name: Alaska
  sourceId: traditional
  tags: [Spirit-forward, Classic, Herbal]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: gin, amount: 45, unit: ml }
    - { name: yellow Chartreuse, amount: 15, unit: ml }
    - { name: orange bitters, amount: 1, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Crack a few pieces of ice with the back of a spoon and put them in a mixing glass with more whole cubes.
    - Add the gin, Chartreuse and orange bitters and stir for 45 seconds, until a sip no longer burns.
    - Strain into a small frozen glass and garnish with the lemon twist.
  servingTip: Take your time with it on a cold night, as more of the herbs emerge while it warms.
  info: Yellow Chartreuse replaces the vermouth of a Martini, making this pre-Prohibition drink stronger, golden and faintly honeyed. The green kind is too forceful to swap in at the same measure.
  illustrationSpec:
    colors: ['#FAF3AE', '#EBDB66']
    texture: clear
    garnishes: [lemon-twist]

- id: bijou
  name: Bijou
  sourceId: traditional
  tags: [Spirit-forward, Classic, Herbal, After dinner]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: gin, amount: 45, unit: ml }
    - { name: green Chartreuse, amount: 22.5, unit: ml }
    - { name: sweet vermouth, amount: 30, unit: ml }
    - { name: orange bitters, amount: 1, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Blot the syrup off the cherry, since the drink needs no more sugar, and set it in a chilled coupe.
    - Stir the gin, Chartreuse, vermouth and orange bitters with ice for 40 seconds, until the herbs taste cool instead of hot.
    - Strain over the cherry in a low, smooth stream to keep the drink clear.
  servingTip: Split one between two tiny glasses after dinner, with a sliver of bitter chocolate each.
  info: The name is French for jewel, and the three bottles are said to stand for diamond, emerald and ruby. Harry Johnson's recipe of 1900 used equal parts, which is richer than most people want today.
  illustrationSpec:
    colors: ['#D9A548', '#A86A26']
    texture: clear
    garnishes: [cherry]

- id: pink-gin
  name: Pink Gin
  aliases: [Gin and Bitters]
  sourceId: traditional
  tags: [Spirit-forward, Classic, Bitter, Aperitif]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: gin, amount: 60, unit: ml, note: Plymouth is traditional }
    - { name: Angostura bitters, amount: 3, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Dash the bitters into a chilled stemmed glass and tilt it until the inside is streaked.
    - Leave the excess in for a spicier drink, or tip it out for a paler one.
    - Stir the gin with ice for 40 seconds and strain it onto the bitters, then add the lemon twist.
  servingTip: Put a small pitcher of ice water beside it, so that the drinker can lengthen it to taste.
  info: A favorite of Royal Navy officers, it has nothing to do with the sweet berry gins sold under the same name. It is bone dry, with clove and cinnamon over the juniper.
  illustrationSpec:
    colors: ['#FADBCB', '#F0AC96']
    texture: clear
    garnishes: [lemon-twist]

- id: el-presidente
  name: El Presidente
  sourceId: traditional
  tags: [Spirit-forward, Classic, Aperitif]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: white rum, amount: 45, unit: ml }
    - { name: blanc vermouth, amount: 30, unit: ml }
    - { name: orange curaçao, amount: 7.5, unit: ml }
    - { name: grenadine, amount: 0.5, unit: tsp }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Mix the rum, blanc vermouth and curaçao in a mixing glass, then add the grenadine, which should give only a blush.
    - Add ice and stir for 30 seconds.
    - Strain into a chilled coupe and turn the orange twist over it.
  servingTip: Serve it at dusk with guava paste and white cheese, ahead of ropa vieja.
  info: Havana's elegant stirred rum drink was popular with Americans escaping Prohibition. It needs the softly sweet blanc style of vermouth; the dry kind, which many recipes list, leaves it thin and sharp.
  illustrationSpec:
    colors: ['#FBC9A0', '#F0925F']
    texture: clear
    garnishes: [orange-twist]

- id: bamboo
  name: Bamboo
  sourceId: traditional
  tags: [Low alcohol, Aperitif, Classic]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: fino sherry, amount: 45, unit: ml }
    - { name: dry vermouth, amount: 45, unit: ml }
    - { name: orange bitters, amount: 2, unit: dash }
    - { name: Angostura bitters, amount: 1, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: simple syrup, amount: 0.5, unit: tsp, note: For body, isOptional: true }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Season the sherry and vermouth with the orange bitters and Angostura bitters in a mixing glass.
    - Add the simple syrup if both wines are very dry. It fills out the texture without tasting sweet.
    - Stir with ice for 15 seconds, strain into a cold Nick and Nora glass and add the lemon twist.
  servingTip: Few cocktails go as well with food, so try it with sashimi, anchovies or cured ham.
  info: Louis Eppinger made it famous at the Grand Hotel in Yokohama in the 1890s. It has the crisp, saline character of a Martini at about half the strength.
  illustrationSpec:
    colors: ['#F9EFC6', '#EBD590']
    texture: clear
    garnishes: [lemon-twist]

- id: adonis
  name: Adonis
  sourceId: traditional
  tags: [Low alcohol, Aperitif, Classic, Nutty]
  glass: Coupe
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: fino sherry, amount: 45, unit: ml }
    - { name: sweet vermouth, amount: 45, unit: ml }
    - { name: orange bitters, amount: 2, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Pour the cold sherry and sweet vermouth over large pieces of ice in a mixing glass and dash in the orange bitters.
    - Stir for no more than 20 seconds, as wine washes out faster than spirits do.
    - Strain into a chilled coupe and float a broad orange twist on top.
  servingTip: Lay out Manchego and fried almonds and let it fill the hour while dinner cooks.
  info: It was named for a hit Broadway musical of 1884. Fino keeps it light and tangy, while amontillado takes it toward walnuts and dried figs for colder months.
  illustrationSpec:
    colors: ['#DE9A55', '#B25D2A']
    texture: clear
    garnishes: [orange-twist]

- id: chrysanthemum-cocktail
  name: Chrysanthemum Cocktail
  sourceId: traditional
  tags: [Aperitif, Classic, Herbal, Floral]
  glass: Coupe
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: dry vermouth, amount: 60, unit: ml }
    - { name: Bénédictine, amount: 22.5, unit: ml }
    - { name: absinthe, amount: 3, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Add the absinthe to a mixing glass a dash at a time, then the Bénédictine and vermouth.
    - Stir with ice for 25 seconds. A faint haze from the anise is normal.
    - Strain into a chilled coupe and be generous with the oil from the orange twist.
  servingTip: Sliced pear and a mild blue cheese suit it, before dinner or after.
  info: No flowers go into it, but vermouth, honeyed liqueur and anise add up to something like a bouquet. Hugo Ensslin's 1916 recipe was much sweeter than this one, which lets the vermouth be the base.
  illustrationSpec:
    colors: ['#FAE9A2', '#EAC65A']
    texture: clear
    garnishes: [orange-twist]

- id: saketini
  name: Saketini
  aliases: [Sake Martini]
  sourceId: traditional
  tags: [Spirit-forward, Aperitif, Floral]
  glass: Martini
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: sake, amount: 60, unit: ml, note: Dry and chilled }
    - { name: gin, amount: 30, unit: ml }
    - { name: cucumber, amount: 2, unit: slice, note: Thin }
    - { name: ice, unit: to_taste }
  steps:
    - Drop half the cucumber into a mixing glass, uncrushed, and pour the sake and gin over it.
    - Stir with ice for 20 seconds, long enough to pick up a hint of cucumber.
    - Strain into a cold martini glass and float the remaining cucumber on the surface.
  servingTip: Keep the food delicate, such as scallops, cold tofu or white-fish sushi.
  info: Sake is too subtle to use by the splash like vermouth, so here it outweighs the gin. A junmai ginjo brings melon and pear, which a soft, citrusy gin leaves room for.
  illustrationSpec:
    colors: ['#F6FAF0', '#E0EFD8']
    texture: clear
    garnishes: [cucumber]

- id: poets-dream
  name: Poet's Dream
  sourceId: traditional
  tags: [Spirit-forward, Classic, Herbal]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: gin, amount: 45, unit: ml }
    - { name: dry vermouth, amount: 30, unit: ml }
    - { name: Bénédictine, amount: 7.5, unit: ml }
    - { name: orange bitters, amount: 2, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Swirl the Bénédictine into the vermouth in a mixing glass, since it is thick and slow to mix once cold.
    - Add the gin, orange bitters and ice, and stir for 30 seconds.
    - Strain into a chilled Nick and Nora glass and tie the lemon twist in a loose knot for the garnish.
  servingTip: It makes a good nightcap with a book, and holds up better than a Martini as it loses its chill.
  info: Old recipes give gin, vermouth and Bénédictine in equal parts, which is very sweet. Cut back like this, the liqueur simply rounds off a Martini with honey and warm spice.
  illustrationSpec:
    colors: ['#FBF2C8', '#EFDA8E']
    texture: clear
    garnishes: [lemon-twist]
